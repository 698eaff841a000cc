import { QueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Admin, HttpError, Resource } from 'react-admin';
import { authProvider } from './api/authProvider';
import { dataProvider } from './api/dataProvider';
import { BulletinForm } from './bulletins/BulletinForm';
import { BulletinList } from './bulletins/BulletinList';
import { CameraForm } from './cameras/CameraForm';
import { CameraList } from './cameras/CameraList';
import { FeedTokenList } from './feedTokens/FeedTokenList';
import { Layout } from './layout/Layout';
import { NotFoundPage } from './layout/NotFoundPage';
import { OverviewPage } from './overview/OverviewPage';
import { RentalShopForm } from './rentals/RentalShopForm';
import { RentalShopList } from './rentals/RentalShopList';
import { ResortForm } from './resorts/ResortForm';
import { ResortList } from './resorts/ResortList';
import { SignInPage } from './signIn/SignInPage';
import { SnowReportForm } from './snow/SnowReportForm';
import { SnowReportList } from './snow/SnowReportList';
import { darkTheme, lightTheme } from './theme';
import { LiftForm, SlopeForm } from './trailFeatures/TrailFeatureForms';
import { LiftList, SlopeList } from './trailFeatures/TrailFeatureLists';
import { PrizeForm } from './trophy/PrizeForm';
import { PrizeList } from './trophy/PrizeList';
import { SeasonForm } from './trophy/SeasonForm';
import { SeasonList } from './trophy/SeasonList';
import { WinnerList } from './trophy/WinnerList';

const queryClient = new QueryClient({
  defaultOptions: {
    // A refusal is final, and anything else gets one more attempt.
    queries: {
      networkMode: 'always',
      retry: (failureCount, error) =>
        failureCount < 1 && !(error instanceof HttpError && error.status < 500),
    },
    mutations: { networkMode: 'always' },
  },
});

/** Each name is also the resource's path below `/operator/`. */
const EDITABLE_RESOURCES = [
  { name: 'resorts', List: ResortList, Form: ResortForm },
  { name: 'snow-reports', List: SnowReportList, Form: SnowReportForm },
  { name: 'cameras', List: CameraList, Form: CameraForm },
  { name: 'bulletins', List: BulletinList, Form: BulletinForm },
  { name: 'rental-shops', List: RentalShopList, Form: RentalShopForm },
  { name: 'seasons', List: SeasonList, Form: SeasonForm },
  { name: 'prizes', List: PrizeList, Form: PrizeForm },
];

export function App(): ReactElement {
  return (
    <Admin
      authProvider={authProvider}
      dataProvider={dataProvider}
      queryClient={queryClient}
      lightTheme={lightTheme}
      darkTheme={darkTheme}
      layout={Layout}
      dashboard={OverviewPage}
      loginPage={SignInPage}
      catchAll={NotFoundPage}
      requireAuth
      disableTelemetry
    >
      {EDITABLE_RESOURCES.map(({ name, List, Form }) => (
        <Resource key={name} name={name} list={List} create={Form} edit={Form} />
      ))}
      <Resource name="lifts" list={LiftList} edit={LiftForm} />
      <Resource name="slopes" list={SlopeList} edit={SlopeForm} />
      <Resource name="winners" list={WinnerList} />
      <Resource name="feed-tokens" list={FeedTokenList} />
    </Admin>
  );
}
