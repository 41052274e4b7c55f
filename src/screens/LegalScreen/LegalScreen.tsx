import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Screen, ScreenScrollView, StackHeader, Typography } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import { createPrivacyPolicy, createTerms } from '@/domain/legal/legalDocuments';
import type { RootScreenProps } from '@/navigation/routes';
import { spacing } from '@/theme';

const DOCUMENT_FACTORIES = { terms: createTerms, privacy: createPrivacyPolicy };

export function LegalScreen({ route }: RootScreenProps<'Legal'>): ReactElement {
  const { operator } = useServices();
  const { title, sections } = DOCUMENT_FACTORIES[route.params.document](operator);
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
              <Typography variant="callout" tone="secondary" selectable>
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
