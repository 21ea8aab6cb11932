import { Button } from '@/components/ui/button';
import { useAppStore } from '@/hooks/use-app-store';

export function PurchaseButtons() {
  const { status, price, purchase, restore } = useAppStore('purchase', (state) => state);
  return (
    <>
      <Button
        label={price === null ? 'Unlock Pro' : `Unlock Pro for ${price}`}
        size="large"
        isBusy={status === 'purchasing'}
        disabled={status === 'restoring'}
        className="grow basis-64"
        onPress={() => void purchase()}
      />
      <Button
        label="Restore purchase"
        variant="plain"
        size="small"
        isBusy={status === 'restoring'}
        disabled={status === 'purchasing'}
        className="grow basis-48"
        onPress={() => void restore()}
      />
    </>
  );
}
