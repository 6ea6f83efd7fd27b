import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { displayPhone } from '../../../domain/riders/phone';
import { detailsSchema, type Details } from '../../../domain/riders/profile';
import { bangkokMidnight } from '../../../domain/time';
import { useAction } from '../../hooks/useAction';
import { useUiState } from '../../hooks/useStore';
import { useText } from '../../i18n/useText';
import { saveDetails } from '../../services/profileService';

export interface DetailsForm {
  form: UseFormReturn<Details>;
  busy: boolean;
  save(): void;
}

export function useDetailsForm(known: Partial<Details>, onSaved?: () => void): DetailsForm {
  const { format } = useText();
  const { busy, run } = useAction();
  const preferences = useUiState((state) => state.settings.preferences);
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
  const submit = form.handleSubmit((details) => run(() => saveDetails(details, preferences).then(onSaved)));
  return { form, busy, save: () => void submit() };
}
