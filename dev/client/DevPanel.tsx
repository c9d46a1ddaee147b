import { useState, type ReactElement } from 'react';
import { Linking, Platform, Pressable, StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { clearStoreAccount } from '@/dev/billing/fakeBilling';
import { TEST_ACCOUNTS } from '@/dev/seed/testAccounts';
import { getCurrentStack, getInboxUrl } from '@/dev/stack/stack';
import { useServices } from '@/hooks/useServices';
import { emitTestMessage } from './fakePush';
import { useFaults } from './faults';
import { MediaFaultControl } from './MediaFaultControl';

function FaultControls(): ReactElement {
  const faults = useFaults();
  return (
    <>
      <Text variant="overline" color="textMuted">
        Network
      </Text>
      <SegmentedControl
        options={[
          { value: 'online', label: 'Online' },
          { value: 'offline', label: 'Offline' },
          { value: 'callablesFail', label: 'Calls fail' },
        ]}
        value={faults.network}
        onChange={(network) => useFaults.setState({ network })}
      />
      <Text variant="overline" color="textMuted">
        Store
      </Text>
      <SegmentedControl
        options={[
          { value: 'available', label: 'Available' },
          { value: 'unavailable', label: 'Unavailable' },
        ]}
        value={faults.store}
        onChange={(store) => useFaults.setState({ store })}
      />
      <Button
        label="Clear the store’s purchases"
        variant="text"
        size="small"
        onPress={clearStoreAccount}
      />
      <MediaFaultControl />
      {Platform.OS === 'web' && (
        <>
          <Text variant="overline" color="textMuted">
            Contacts
          </Text>
          <SegmentedControl
            options={[
              { value: 'granted', label: 'Granted' },
              { value: 'limited', label: 'Limited' },
              { value: 'denied', label: 'Denied' },
              { value: 'failing', label: 'Failing' },
            ]}
            value={faults.contactsAccess}
            onChange={(contactsAccess) => useFaults.setState({ contactsAccess })}
          />
          <Text variant="overline" color="textMuted">
            Photo library
          </Text>
          <SegmentedControl
            options={[
              { value: 'granted', label: 'Allowed' },
              { value: 'denied', label: 'Not allowed' },
            ]}
            value={faults.photoAccess}
            onChange={(photoAccess) => useFaults.setState({ photoAccess })}
          />
        </>
      )}
    </>
  );
}

/** A handle on the right edge of the screen that opens test logins and fault switches. */
export function DevPanel(): ReactElement {
  const { auth } = useServices();
  const [isOpen, setIsOpen] = useState(false);

  function signInAs(userId: string): void {
    setIsOpen(false);
    // The Auth emulator accepts the claims of a custom token as plain JSON.
    void auth.signIn(JSON.stringify({ uid: userId }));
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label="Developer panel"
        onPress={() => setIsOpen(true)}
        style={styles.target}
      >
        <View style={styles.handle} />
      </Pressable>
      {isOpen && (
        <Sheet title="Developer panel" onClose={() => setIsOpen(false)}>
          {Object.values(TEST_ACCOUNTS).map(({ id, displayName, description }) => (
            <Button
              key={id}
              label={`Sign in as ${displayName} (${description})`}
              variant="tinted"
              size="small"
              onPress={() => signInAs(id)}
            />
          ))}
          <Button
            label="Open the inbox"
            variant="outline"
            size="small"
            onPress={() => void Linking.openURL(getInboxUrl(getCurrentStack()))}
          />
          <Button
            label="Emit a test push message"
            variant="outline"
            size="small"
            onPress={() => {
              setIsOpen(false);
              emitTestMessage();
            }}
          />
          <FaultControls />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  target: { position: 'absolute', top: '45%', right: 0, paddingLeft: 11, paddingVertical: 8 },
  handle: {
    width: 5,
    height: 44,
    borderTopLeftRadius: 4,
    borderBottomLeftRadius: 4,
    backgroundColor: '#837d9c66',
  },
});
