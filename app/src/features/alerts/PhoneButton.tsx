import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { useStrings } from '../../i18n/language';
import { formatPhoneNumber } from '../../i18n/phone-number';
import { useAsyncAction } from '../../runtime/use-async-action';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { phoneStrings } from './strings';

interface Props {
  contact: { name: string; phone?: string | null } | undefined;
  variant?: 'danger' | 'secondary';
}

/** The number is part of the label, so that it can be dialled from another telephone. */
export function PhoneButton({ contact, variant = 'secondary' }: Props): ReactNode {
  const strings = useStrings(phoneStrings);
  const dialling = useAsyncAction((phone: string) =>
    Linking.openURL(`tel:${phone.replace(/\(0\)|[^\d+]/g, '')}`),
  );
  if (!contact?.phone) return null;
  const { name, phone } = contact;
  return (
    <>
      <Button
        label={`${strings.call(name)}\n${formatPhoneNumber(phone)}`}
        icon={Phone}
        variant={variant}
        onPress={() => dialling.run(phone)}
      />
      <Banner tone="danger" message={dialling.errorMessage && strings.cannotDial} />
    </>
  );
}
