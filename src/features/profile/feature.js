import en from './locales/en.json';
import es from './locales/es.json';
import { EditProfileScreen } from './screens/EditProfileScreen';
import { MyProfileScreen } from './screens/MyProfileScreen';
import { ProfileSetupScreen } from './screens/ProfileSetupScreen';

export const profileFeature = {
  TabScreen: MyProfileScreen,
  screens: [
    { name: 'ProfileSetup', component: ProfileSetupScreen },
    { name: 'EditProfile', component: EditProfileScreen, path: '/profile/edit' },
  ],
  locales: { en, es },
};
