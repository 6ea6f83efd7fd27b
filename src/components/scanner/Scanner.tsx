import { zodResolver } from '@hookform/resolvers/zod';
import type { ComponentProps, ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { codeSchema } from '../../../domain/codes';
import { useText } from '../../i18n/useText';
import { Button } from '../Button';
import { FormField } from '../FormField';
import { Heading } from '../Heading';
import { Viewfinder } from './Viewfinder';

const resolver = zodResolver(z.object({ code: codeSchema }));

interface Props extends ComponentProps<typeof Viewfinder> {
  instruction: string;
}

function TypedCode({ codeName, busy, onCode }: Props): ReactNode {
  const { t } = useText();
  const form = useForm({ resolver, defaultValues: { code: '' } });
  const submit = form.handleSubmit(({ code }) => onCode(code));
  return (
    <>
      <FormField
        control={form.control}
        name="code"
        label={codeName}
        autoCapitalize="characters"
        autoComplete="off"
        enterKeyHint="go"
        onSubmitEditing={() => submit()}
      />
      <Button label={t('scanner.submit')} busy={busy} onPress={() => submit()} />
    </>
  );
}

/** A new `codeName` starts a new scan, with the camera and its torch left on. */
export function Scanner(props: Props): ReactNode {
  return (
    <>
      <Heading>{props.instruction}</Heading>
      <Viewfinder {...props} />
      <TypedCode key={props.codeName} {...props} />
    </>
  );
}
