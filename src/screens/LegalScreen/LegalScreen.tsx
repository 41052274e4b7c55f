import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Screen, ScreenScrollView, StackHeader, Typography } from '@/components/ui';
import type { RootScreenProps } from '@/navigation/routes';
import { spacing } from '@/theme';

import { LEGAL_DOCUMENTS } from './legalDocuments';

export function LegalScreen({ route }: RootScreenProps<'Legal'>): ReactElement {
  const { title, sections } = LEGAL_DOCUMENTS[route.params.document];
  return (
    <Screen>
      <StackHeader title={title} />
      <ScreenScrollView>
        <Card style={styles.card}>
          {sections.map(({ heading, text }) => (
            <View key={heading} style={styles.section}>
              <Typography variant="bodyStrong" role="heading">
                {heading}
              </Typography>
              <Typography variant="callout" tone="secondary">
                {text}
              </Typography>
            </View>
          ))}
        </Card>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.gutter, padding: spacing.gutter },
  section: { gap: spacing.xs },
});
