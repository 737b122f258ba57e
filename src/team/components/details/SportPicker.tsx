import { useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';

import { AppText, Chip, TextButton, TextField } from '@/components/ui';

import { findSport, SPORTS } from '../../sports';

type Props = { value: string; error?: string; onChange: (value: string) => void };

/** The text field replaces the chips, so that it stays above the keyboard inside a sheet. */
export function SportPicker({ value, error, onChange }: Props): ReactElement {
  const selectedSport = findSport(value);
  const hasCustomLabel = value !== '' && !selectedSport;
  const [isTyping, setIsTyping] = useState(hasCustomLabel);

  function selectSport(label: string): void {
    Keyboard.dismiss();
    onChange(label);
  }

  function startTyping(): void {
    if (selectedSport) onChange('');
    setIsTyping(true);
  }

  if (isTyping) {
    return (
      <View>
        <TextField
          label="Sport name"
          placeholder="e.g. Ultimate"
          value={value}
          error={error}
          onChangeText={onChange}
          autoFocus={value === ''}
          returnKeyType="done"
        />
        <View className="items-start">
          <TextButton
            label="Choose from the list"
            disabled={error !== undefined}
            variant="captionStrong"
            onPress={() => setIsTyping(false)}
          />
        </View>
      </View>
    );
  }

  return (
    <View className="gap-1.5">
      <AppText aria-hidden variant="captionStrong" color="secondary">
        Sport
      </AppText>
      <View role="radiogroup" aria-label="Sport" className="flex-row flex-wrap gap-2">
        {SPORTS.map((sport) => (
          <Chip
            key={sport.label}
            label={sport.label}
            icon={sport.icon}
            isSelected={sport === selectedSport}
            onPress={() => selectSport(sport.label)}
          />
        ))}
        <Chip
          label={hasCustomLabel ? value : 'Other'}
          icon="create-outline"
          isSelected={hasCustomLabel}
          onPress={startTyping}
        />
      </View>
    </View>
  );
}
