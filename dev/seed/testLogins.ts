export interface TestLogin {
  username: string;
  countryCode: string;
  description: string;
}

export const DEMO_USERNAME = 'giulia';

/** The accounts that the preview's control panel offers. Each has `<username>@example.com`. */
export const TEST_LOGINS: TestLogin[] = [
  {
    username: DEMO_USERNAME,
    countryCode: 'IT',
    description: 'Two seasons of days, friends, challenges and pins',
  },
  { username: 'marco', countryCode: 'IT', description: 'A friend of giulia' },
  { username: 'matteo_92', countryCode: 'IT', description: 'Has challenged giulia' },
  { username: 'lukas', countryCode: 'AT', description: 'Challenged by giulia' },
  { username: 'sofia', countryCode: 'IT', description: 'A friend who shares no location' },
  { username: 'elena_ski', countryCode: 'IT', description: 'Has asked giulia to be friends' },
  { username: 'nuovo', countryCode: 'IT', description: 'An empty account' },
];
