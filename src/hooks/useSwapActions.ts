import { useRef, useState } from 'react';
import { sameCode } from '../../domain/codes';
import type { Swap } from '../../domain/records/rider';
import { useText } from '../i18n/useText';
import { cancelSwap, swapBattery, type SwapCodes } from '../services/swapService';
import { showToast } from '../services/toastService';
import { useHistory } from './useRecords';
import { useRequest, type Request } from './useRequest';

export function useSwapBattery(onSwapped: (swap: Swap) => void): Request<SwapCodes> {
  const { t } = useText();
  const newest = useHistory('swaps').value?.items[0];
  const [sent, setSent] = useState<{ batteryCode: string; newestId: string | undefined }>();
  const scanned = useRef('');
  const isResult = sent && newest && newest.id !== sent.newestId && sameCode(sent.batteryCode, newest.newSerial);

  function send(codes: SwapCodes): Promise<Swap> {
    scanned.current = codes.batteryCode;
    setSent({ batteryCode: codes.batteryCode, newestId: newest?.id });
    return swapBattery(codes);
  }
  return useRequest(send, {
    observed: isResult ? newest : undefined,
    onDone(swap) {
      const isEarlier = !sameCode(scanned.current, swap.newSerial);
      if (isEarlier) showToast('info', t('swaps.alreadyDone', { serial: swap.newSerial }));
      onSwapped(swap);
    },
  });
}

export function useCancelSwap(swap: Swap): Request {
  return useRequest(() => cancelSwap(swap));
}
