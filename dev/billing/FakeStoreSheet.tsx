import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { closeOrder, useOpenOrder } from './fakeBilling';

/** Stands in for the store's payment sheet. */
export function FakeStoreSheet(): ReactElement | null {
  const { order } = useOpenOrder();
  if (!order) return null;
  return (
    <Sheet title="Test store" onClose={() => closeOrder(order, 'cancelled')}>
      <Text color="textMuted">{order.productId}. Nothing is charged.</Text>
      <Button label="Buy" onPress={() => closeOrder(order, 'purchased')} />
      <Button
        label="Ask for approval (10 seconds)"
        variant="tinted"
        onPress={() => closeOrder(order, 'pending')}
      />
      <Button
        label="Fail the payment"
        variant="destructive"
        onPress={() => closeOrder(order, 'failed')}
      />
      <Button label="Cancel" variant="text" onPress={() => closeOrder(order, 'cancelled')} />
    </Sheet>
  );
}
