import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { TextField } from '@/components/ui/TextField';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/hooks/useTheme';

interface Props {
  query: string;
  onChange: (query: string) => void;
}

export function SearchField({ query, onChange }: Props): ReactElement {
  const { colors, isStacked } = useTheme();
  const clearButton = (
    <Touchable label="Clear text" onPress={() => onChange('')} isRepeatable style={styles.clear}>
      <Icon name="close-circle" color={colors.textSecondary} />
    </Touchable>
  );

  return (
    <TextField
      label="Search adventures"
      isLabelHidden
      placeholder={isStacked ? 'Search' : 'Search adventures'}
      icon="search"
      role="searchbox"
      returnKeyType="search"
      autoCapitalize="none"
      value={query}
      onChangeText={onChange}
      accessory={query !== '' && clearButton}
    />
  );
}

const styles = StyleSheet.create({
  clear: { alignItems: 'center', justifyContent: 'center' },
});
