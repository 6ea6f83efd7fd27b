import { zodResolver } from '@hookform/resolvers/zod';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { codeSchema } from '../../../domain/codes';
import { Button } from '../../components/Button';
import { FormField } from '../../components/FormField';
import { GuardedButton } from '../../components/GuardedButton';
import { Heading } from '../../components/Heading';
import { Notice } from '../../components/Notice';
import { Viewfinder, type Scan } from '../../components/scanner/Viewfinder';
import { useCameraAccess } from '../../hooks/useCameraAccess';
import type { RequestState } from '../../hooks/useRequest';
import { useText } from '../../i18n/useText';
import { openAppSettings } from '../../services/linkService';
import { Help } from './Help';
import { Page } from './Page';
import { RequestNotice, type NextSteps } from './RequestNotice';

const resolver = zodResolver(z.object({ code: codeSchema }));

interface Props extends Scan {
  title: string;
  /** What the rider quotes to support. */
  reference: string | undefined;
  /** What may be typed in place of the code. */
  hint?: string;
  request: RequestState;
  steps?: NextSteps;
  /** Stands above the camera. */
  children?: ReactNode;
  /** Stands under the camera. */
  after?: ReactNode;
}

/** A screen that takes one code: by camera, or typed where the rider prefers that or there is no camera. */
export function ScanPage({ title, reference, hint, request, steps, children, after, ...scan }: Props): ReactNode {
  const { t } = useText();
  const camera = useCameraAccess();
  // Under another screen, the camera would go on reading codes.
  const isFocused = useIsFocused();
  const [prefersTyping, setPrefersTyping] = useState(false);
  const hasCamera = camera.access === 'granted' || camera.access === 'asking';
  const isTyping = prefersTyping || !hasCamera;

  const { control, handleSubmit, reset } = useForm({ resolver, defaultValues: { code: '' } });
  const submit = handleSubmit(({ code }) => scan.onCode(code));
  useEffect(() => reset(), [scan.codeName, reset]);

  // Android asks a second time, and a camera that another app held may be free by now.
  const wayToCamera =
    camera.access === 'blocked'
      ? { label: t('scanner.settings'), onPress: openAppSettings }
      : { label: t('common.retry'), onPress: camera.askAgain };
  const footer = (isTyping || request.refusal) && (
    <>
      <RequestNotice request={request} steps={steps} reference={reference} />
      {isTyping && (
        <GuardedButton key={scan.codeName} label={t('scanner.submit')} busy={request.busy} onPress={() => submit()} />
      )}
    </>
  );
  return (
    <Page title={title} trailing={<Help look="icon" reference={reference} />} footer={footer}>
      {children}
      {isTyping ? (
        <>
          <Heading>{scan.instruction}</Heading>
          <FormField
            control={control}
            name="code"
            label={scan.codeName}
            hint={hint}
            autoFocus={prefersTyping}
            autoCapitalize="characters"
            autoComplete="off"
            enterKeyHint="go"
            onSubmitEditing={() => submit()}
          />
          {hasCamera ? (
            <Button kind="link" icon="scan-outline" label={t('scanner.scan')} onPress={() => setPrefersTyping(false)} />
          ) : (
            <Notice tone="neutral" icon="camera-outline" message={t('scanner.noCamera')} action={wayToCamera} />
          )}
        </>
      ) : (
        <Viewfinder
          {...scan}
          isAllowed={camera.access === 'granted' && isFocused}
          busy={request.busy}
          onFailure={camera.reportFailure}
          onType={() => setPrefersTyping(true)}
        />
      )}
      {after}
    </Page>
  );
}
