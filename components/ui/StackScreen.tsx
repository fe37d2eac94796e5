import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Button } from './Button';
import { Column, Row } from './Layout';
import { Screen, type ScreenLayoutProps } from './Screen';

interface Props extends Omit<ScreenLayoutProps, 'topBar'> {
  /** Omit it when the content has its own level 1 heading. */
  title?: string;
  introduction?: string;
  /** Shown opposite Back. */
  action?: ReactNode;
}

/** A screen pushed on the stack, with a labelled Back. */
export function StackScreen({
  title,
  introduction,
  action,
  children,
  ...screenProps
}: Props): ReactElement {
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const topBar = (
    <Row style={styles.topBar}>
      <Button
        label="Back"
        icon="chevron-back"
        variant="quiet"
        onPress={navigation.goBack}
        style={styles.back}
      />
      {action}
    </Row>
  );

  return (
    <Screen {...screenProps} topBar={topBar}>
      {title && (
        <Column gap="xxs">
          <AppText variant="title" headingLevel={1}>
            {title}
          </AppText>
          {introduction && <AppText color={colors.textSecondary}>{introduction}</AppText>}
        </Column>
      )}
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  topBar: { flexWrap: 'wrap', justifyContent: 'space-between' },
  back: { paddingLeft: 0, gap: SPACE.xxs },
});
