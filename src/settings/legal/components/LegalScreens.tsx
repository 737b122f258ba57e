import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText, Icon, ListCard, Scoreboard, Screen, ScreenHeader } from '@/components/ui';

import { PRIVACY, TERMS, type LegalDocument } from '../legal-text';

function LegalScreen({ title, summary, sections }: LegalDocument): ReactElement {
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <Scoreboard className="flex-row items-center gap-3.5 rounded-card p-4">
        <View className="h-12 w-12 items-center justify-center rounded-tile bg-accent">
          <Icon name={summary.icon} size={26} color="on-accent" />
        </View>
        <View className="flex-1 gap-0.5">
          <AppText variant="heading" color="on-scoreboard">
            {summary.heading}
          </AppText>
          <AppText variant="caption" color="on-scoreboard-secondary">
            {summary.body}
          </AppText>
        </View>
      </Scoreboard>
      <ListCard className="mt-3">
        {sections.map(({ icon, heading, body }) => (
          <View key={heading} className="gap-1.5 p-4">
            <View className="flex-row items-center gap-2.5">
              <Icon name={icon} color="brand" />
              <AppText role="heading" variant="strong" className="flex-1">
                {heading}
              </AppText>
            </View>
            <AppText color="secondary">{body}</AppText>
          </View>
        ))}
      </ListCard>
    </Screen>
  );
}

export function TermsScreen(): ReactElement {
  return <LegalScreen {...TERMS} />;
}

export function PrivacyScreen(): ReactElement {
  return <LegalScreen {...PRIVACY} />;
}
