import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Game } from '@/game-state';

import { AppText, Button, FieldError, Icon, useAnnouncement } from '../../ui';
import { getBalanceNotice } from '../balance-notice';
import { describePlan } from '../plan-description';
import type { DraftResult } from './rotation-draft';

type ResultLineProps = { game: Game; nowMs: number };

const ResultLine = memo(function ResultLine({ game, nowMs }: ResultLineProps): ReactElement {
  const description = describePlan(game, nowMs);
  const notice = description.balance.isEven ? undefined : getBalanceNotice(game, description);
  const color = notice ? 'warning' : 'success';
  const text = notice ? `${notice.title}. ${notice.message}` : description.resultText;
  useAnnouncement(text);
  return (
    <View className="flex-row gap-1.5">
      <Icon name={notice ? 'alert-circle' : 'checkmark-circle'} size={17} color={color} />
      <AppText variant="captionStrong" color={color} numberOfLines={2} className="flex-1">
        {text}
      </AppText>
    </View>
  );
});

type SaveFooterProps = {
  preview: DraftResult;
  nowMs: number;
  isTimeValid: boolean;
  onSave: () => void;
};

/** Keeps the result of the edit, or the reason for refusing it, in view above the keyboard. */
export function SaveFooter({ preview, nowMs, isTimeValid, onSave }: SaveFooterProps): ReactElement {
  return (
    <>
      {preview.ok && isTimeValid && <ResultLine game={preview.game} nowMs={nowMs} />}
      {!preview.ok && <FieldError message={preview.message} />}
      <Button label="Save rotation" disabled={!preview.ok || !isTimeValid} onPress={onSave} />
    </>
  );
}

const DISCARD_QUESTION = 'Discard your changes?';

type DiscardFooterProps = { onDiscard: () => void; onCancel: () => void };

/** Asks in the footer and not in another sheet, so that text typed in the form stays mounted. */
export function DiscardFooter({ onDiscard, onCancel }: DiscardFooterProps): ReactElement {
  useAnnouncement(DISCARD_QUESTION);
  return (
    <>
      <AppText role="alert" variant="strong" className="text-center">
        {DISCARD_QUESTION}
      </AppText>
      <View className="flex-row gap-2.5">
        <Button label="Keep editing" variant="secondary" onPress={onCancel} className="flex-1" />
        <Button label="Discard" variant="danger" onPress={onDiscard} className="flex-1" />
      </View>
    </>
  );
}
