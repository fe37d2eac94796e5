import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { useAppNavigation } from '@/hooks/useAppNavigation';

interface Props {
  onRestore: () => unknown;
  isRestoreDisabled: boolean;
}

export function PaywallLinks({ onRestore, isRestoreDisabled }: Props): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Row style={styles.links}>
      <Button label="Restore" variant="quiet" isDisabled={isRestoreDisabled} onPress={onRestore} />
      <Button
        label="Terms"
        variant="quiet"
        onPress={() => navigation.navigate('Document', { documentId: 'terms' })}
      />
      <Button
        label="Privacy"
        variant="quiet"
        onPress={() => navigation.navigate('Document', { documentId: 'privacy' })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  links: { flexWrap: 'wrap', justifyContent: 'space-around' },
});
