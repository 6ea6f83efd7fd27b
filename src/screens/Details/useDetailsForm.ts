import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { displayPhone } from '../../../domain/riders/phone';
import { detailsSchema, type Details } from '../../../domain/riders/profile';
import { bangkokMidnight } from '../../../domain/time';
import { useAction } from '../../hooks/useAction';
import { useText } from '../../i18n/useText';

export interface DetailsForm {
  form: UseFormReturn<Details>;
  busy: boolean;
  save(): void;
}

export function useDetailsForm(known: Partial<Details>, store: (details: Details) => Promise<void>): DetailsForm {
  const { format } = useText();
  const { busy, run } = useAction();
  const { fullName = '', phone = '', idNumber = '', licenceNo = '', licenceExpiry = '' } = known;
  const form = useForm<Details>({
    resolver: zodResolver(detailsSchema),
    defaultValues: {
      fullName,
      phone: displayPhone(phone),
      idNumber,
      licenceNo,
      licenceExpiry: licenceExpiry && format.numericDate(bangkokMidnight(licenceExpiry)),
    },
  });
  const submit = form.handleSubmit((details) => run(() => store(details)));
  return { form, busy, save: () => void submit() };
}
