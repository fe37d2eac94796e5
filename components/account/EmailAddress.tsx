import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';

interface Props {
  email: string;
  isCentered?: boolean;
}

/** Wraps before the "@". As one word, a long address would shrink and then break anywhere. */
export function EmailAddress({ email, isCentered }: Props): ReactElement {
  return (
    <View accessible style={[styles.address, isCentered && styles.centered]}>
      {email.split(/(?=@)/).map((part) => (
        <AppText key={part} variant="chip">
          {part}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  address: { flexDirection: 'row', flexWrap: 'wrap' },
  centered: { justifyContent: 'center' },
});
