import { useEffect, useState } from 'react';
import { Refusal } from '../../../domain/reasons';
import { MINUTE_MS } from '../../../domain/time';
import { useAction } from '../../hooks/useAction';
import { useUiDispatch, useUiState } from '../../hooks/useStore';
import { useText } from '../../i18n/useText';
import { newChallengeId, sendCode } from '../../services/authService';
import { serverNow } from '../../services/clockService';
import { showToast } from '../../services/toastService';
import { draftChanged, type SentCode } from '../../store/slices/draftSlice';

const CODE_LASTS_MS = 5 * MINUTE_MS;

interface CodeSender {
  sent: SentCode | null;
  /** How many times a new code has certainly taken the place of an older one. */
  resendCount: number;
  busy: boolean;
  send(phone: string): void;
  forget(): void;
}

/** The code that is on its way. It outlives a restart, as a small phone may close the app while its rider reads the text. */
export function useSentCode(purpose: SentCode['purpose']): CodeSender {
  const { t, format } = useText();
  const dispatch = useUiDispatch();
  const { busy, run } = useAction();
  const saved = useUiState((state) => state.draft.sentCode);
  useEffect(() => {
    if (saved && serverNow() - saved.sentAt > CODE_LASTS_MS) dispatch(draftChanged({ sentCode: null }));
  }, [saved, dispatch]);

  const sent = saved?.purpose === purpose ? saved : null;
  const [resendCount, setResendCount] = useState(0);
  async function send(phone: string): Promise<void> {
    const challengeId = sent?.challengeId ?? newChallengeId();
    const remember = (code: Pick<SentCode, 'challengeId' | 'isUnconfirmed'>): unknown =>
      dispatch(draftChanged({ sentCode: { purpose, phone, sentAt: serverNow(), ...code } }));
    try {
      remember({ challengeId: await sendCode({ phone, language: format.language, challengeId }) });
    } catch (error) {
      if (error instanceof Refusal && error.reason === 'no_answer') remember({ challengeId, isUnconfirmed: true });
      throw error;
    }
    if (!sent) return;
    setResendCount(resendCount + 1);
    showToast('success', t('welcome.resent'));
  }
  return {
    sent,
    resendCount,
    busy,
    send: (phone) => void run(() => send(phone)),
    forget: () => dispatch(draftChanged({ sentCode: null })),
  };
}
