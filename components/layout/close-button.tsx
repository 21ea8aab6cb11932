import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/ui/button';

/** Closes the sheet that holds it. */
export function CloseButton({ label = 'Cancel' }: { label?: string }) {
  const navigation = useNavigation();
  return (
    <Button
      label={label}
      variant="secondary"
      className="flex-1"
      onPress={() => navigation.goBack()}
    />
  );
}
