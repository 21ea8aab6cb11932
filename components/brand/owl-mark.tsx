import { Image } from 'react-native';

import owlMarkImage from '@/assets/owl-mark.png';

/** The logo on a transparent background. It is decorative, so screen readers skip it. */
export function OwlMark({ sizePt }: { sizePt: number }) {
  return <Image aria-hidden source={owlMarkImage} style={{ width: sizePt, height: sizePt }} />;
}
