import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Card } from './card';
import { InfoRow, type InfoRowProps } from './info-row';
import { mergeClasses } from './merge-classes';
import { TONE_CLASSES, type Tone } from './tone';

export interface NoticeContent extends InfoRowProps {
  tone: Tone;
}

interface NoticeProps extends NoticeContent {
  /** Buttons for the next step. */
  children?: ReactNode;
  testID?: string;
}

export function Notice({ children, testID, ...content }: NoticeProps) {
  // iOS has no live regions, so VoiceOver needs an explicit announcement.
  useEffect(() => AccessibilityInfo.announceForAccessibility(content.title), [content.title]);

  return (
    <Card
      role={content.tone === 'error' ? 'alert' : 'status'}
      testID={testID}
      className={mergeClasses('gap-3 p-3', TONE_CLASSES[content.tone].border)}
    >
      <InfoRow {...content} />
      {children}
    </Card>
  );
}
