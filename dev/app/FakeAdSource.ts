import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Language } from '../../domain/language';
import type { Ad, AdSource } from '../../lib/services/AdSource';
import { premiumAdSource } from '../../lib/services/premiumAdSource';

const SCENARIO_KEY = 'dev.adScenario';

/** The Premium banner. It fails to load while the storage key `dev.adScenario` is `failed`. */
export class FakeAdSource implements AdSource {
  async loadAd(language: Language): Promise<Ad> {
    const scenario = await AsyncStorage.getItem(SCENARIO_KEY);
    if (scenario === 'failed') throw new Error(`${SCENARIO_KEY} is ${scenario}`);
    return premiumAdSource.loadAd(language);
  }
}
