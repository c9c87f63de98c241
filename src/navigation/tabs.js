import { features } from '../features/registry';

export const tabs = [
  { name: 'Home', path: '/home', icon: 'home-variant', component: features.home.TabScreen },
  { name: 'Find', path: '/find', icon: 'magnify', component: features.find.TabScreen },
  { name: 'Matches', path: '/matches', icon: 'tennis', component: features.matches.TabScreen },
  { name: 'Clubs', path: '/clubs', icon: 'calendar-check', component: features.clubs.TabScreen },
  {
    name: 'Profile',
    path: '/profile',
    icon: 'account-circle',
    component: features.profile.TabScreen,
  },
];
