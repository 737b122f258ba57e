import { useState, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import {
  Button,
  ListCard,
  ListRow,
  Screen,
  ScreenHeader,
  SectionHeader,
  TextField,
} from '@/components/ui';

/** Keeps the whole field between the header and the keyboard. */
const FIELD_HEIGHT_RATIO = 0.26;

type Props = {
  teamName: string;
  text: string;
  sheet: ReactNode;
  onChange: (text: string) => void;
  onSubmit: () => void;
};

export function RosterTextView({ teamName, text, sheet, onChange, onSubmit }: Props): ReactElement {
  const { height } = useWindowDimensions();
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const isBlank = text.trim() === '';

  function submitText(): void {
    setWasSubmitted(true);
    if (!isBlank) onSubmit();
  }

  return (
    <Screen
      header={<ScreenHeader title="Paste a list" subtitle={teamName} />}
      footer={<Button label="Check the list" onPress={submitText} />}
      sheet={sheet}
    >
      <TextField
        label="Players"
        placeholder={'Press and hold to paste, or type:\n\nAva 4\nNoah 7\nMia'}
        value={text}
        error={wasSubmitted && isBlank ? 'Paste or type at least one name.' : undefined}
        hint="You’ll see everyone before they’re added."
        onChangeText={onChange}
        autoCapitalize="words"
        autoCorrect={false}
        multiline
        textAlignVertical="top"
        style={{ height: height * FIELD_HEIGHT_RATIO }}
      />
      <SectionHeader title="Copy from" />
      <ListCard>
        <ListRow
          icon="chatbubbles-outline"
          title="Your team chat"
          subtitle="One player a line. Bullets are fine."
        />
        <ListRow icon="mail-outline" title="An email" subtitle="Ava 4, Noah 7 and Mia 9" />
        <ListRow
          icon="grid-outline"
          title="A spreadsheet"
          subtitle="Include the header row if there is one."
        />
      </ListCard>
    </Screen>
  );
}
