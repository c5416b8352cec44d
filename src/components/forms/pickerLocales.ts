import { en, ja, registerTranslation } from 'react-native-paper-dates';

registerTranslation('en', en);
registerTranslation('ja', ja);
