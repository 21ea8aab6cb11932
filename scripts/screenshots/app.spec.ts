import { defineSceneTests } from '@/test/e2e/scenes/define-scene-tests';

import { saveScreenshot } from './save-screenshot';

defineSceneTests(saveScreenshot);
