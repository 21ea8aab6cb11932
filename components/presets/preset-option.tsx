import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { mergeClasses } from '@/components/ui/merge-classes';
import { Text } from '@/components/ui/text';
import { useIsPro } from '@/hooks/use-app-store';
import { resolveEffectiveParams } from '@/lib/billing/pro-gating';
import type { TuningParams } from '@/lib/tracking/params';

import { CurveThumbnail } from './curve-thumbnail';

interface PresetOptionProps {
  name: string;
  description: string;
  params: TuningParams;
  isSelected: boolean;
  onSelect: () => void;
  /** A separate control at the end of the row. */
  children?: ReactNode;
}

/** One choice in a list of presets or of starting points, with a picture of its curve. */
export function PresetOption({
  name,
  description,
  params,
  isSelected,
  onSelect,
  children,
}: PresetOptionProps) {
  const effectiveParams = resolveEffectiveParams(params, useIsPro());
  return (
    <Card
      className={mergeClasses(
        'flex-row items-center p-0',
        isSelected && 'border-accent bg-accent/10',
      )}
    >
      <Pressable
        role="radio"
        aria-label={name}
        aria-checked={isSelected}
        accessibilityHint={description}
        onPress={onSelect}
        className="flex-1 flex-row items-center gap-3 p-2.5 active:opacity-70"
      >
        <CurveThumbnail params={effectiveParams} color={isSelected ? 'accent' : 'muted'} />
        <View className="flex-1 gap-0.5">
          <View className="flex-row items-center gap-1.5">
            <Text numberOfLines={2} className="shrink font-bold text-section">
              {name}
            </Text>
            {isSelected && <Icon name="check-circle" color="accent" sizePt={16} />}
          </View>
          <Text className="text-caption text-subdued">{description}</Text>
        </View>
      </Pressable>
      {children}
    </Card>
  );
}
