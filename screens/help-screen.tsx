import { useNavigation } from '@react-navigation/native';

import { GuideNotice } from '@/components/help/guide-notice';
import { NO_MOVEMENT_CAUSES, PLAYING_TIPS, SETUP_STEPS } from '@/components/help/help-content';
import { SupportLink } from '@/components/help/support-link';
import { ScreenFrame } from '@/components/layout/screen-frame';
import { ScreenHeader } from '@/components/layout/screen-header';
import { ScrollColumn } from '@/components/layout/scroll-column';
import { Section } from '@/components/layout/section';
import { Button } from '@/components/ui/button';
import { InfoRow, InfoRows } from '@/components/ui/info-row';
import { useIsPro } from '@/hooks/use-app-store';

export function HelpScreen() {
  const navigation = useNavigation();
  const isPro = useIsPro();
  return (
    <ScreenFrame>
      <ScrollColumn>
        <ScreenHeader title="Help" subtitle="From first setup to first flight." />
        <GuideNotice />
        <Section title="Setup checklist">
          <InfoRows rows={SETUP_STEPS} />
        </Section>
        <Section title="If nothing moves">
          <InfoRows rows={NO_MOVEMENT_CAUSES} />
        </Section>
        <Section title="While you play">
          <InfoRows rows={PLAYING_TIPS} />
        </Section>
        <Section title="About Owlturn">
          <InfoRow
            symbol="shield-check"
            tone="success"
            title="Your face stays on your phone"
            detail="No picture is saved or sent. Only your head’s position and angle go out, and only to your PC. There are no accounts and no analytics."
          />
          <SupportLink label="Privacy statement" variant="tinted" fragment="#privacy" />
          <Button
            label={isPro ? 'Your Pro features' : 'Get or restore Pro'}
            variant="tinted"
            onPress={() => navigation.navigate('Unlock')}
          />
        </Section>
      </ScrollColumn>
    </ScreenFrame>
  );
}
