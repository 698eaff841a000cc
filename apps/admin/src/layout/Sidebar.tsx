import AcUnitIcon from '@mui/icons-material/AcUnitRounded';
import CalendarIcon from '@mui/icons-material/CalendarMonthOutlined';
import GiftIcon from '@mui/icons-material/CardGiftcardOutlined';
import SkierIcon from '@mui/icons-material/DownhillSkiingRounded';
import TrophyIcon from '@mui/icons-material/EmojiEventsOutlined';
import KeyIcon from '@mui/icons-material/KeyOutlined';
import MountainIcon from '@mui/icons-material/LandscapeOutlined';
import LogoutIcon from '@mui/icons-material/LogoutRounded';
import CameraIcon from '@mui/icons-material/PhotoCameraOutlined';
import DashboardIcon from '@mui/icons-material/SpaceDashboardOutlined';
import StoreIcon from '@mui/icons-material/StorefrontOutlined';
import LiftIcon from '@mui/icons-material/TramOutlined';
import WarningIcon from '@mui/icons-material/WarningAmberRounded';
import { Box, Button, IconButton, Stack, Tooltip, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { LinkBase, useGetIdentity, useLocation, useLogout } from 'react-admin';
import { Brand } from './Brand';

const MENU = [
  {
    heading: 'Today',
    items: [
      { path: '', label: 'Overview', Icon: DashboardIcon },
      { path: 'lifts', label: 'Lifts', Icon: LiftIcon },
      { path: 'slopes', label: 'Slopes', Icon: SkierIcon },
      { path: 'snow-reports', label: 'Snow reports', Icon: AcUnitIcon },
      { path: 'bulletins', label: 'Bulletins', Icon: WarningIcon },
    ],
  },
  {
    heading: 'Set up',
    items: [
      { path: 'resorts', label: 'Resorts', Icon: MountainIcon },
      { path: 'cameras', label: 'Cameras', Icon: CameraIcon },
      { path: 'rental-shops', label: 'Rental shops', Icon: StoreIcon },
      { path: 'feed-tokens', label: 'Feed tokens', Icon: KeyIcon },
    ],
  },
  {
    heading: 'Trophy',
    items: [
      { path: 'seasons', label: 'Seasons', Icon: CalendarIcon },
      { path: 'prizes', label: 'Prizes', Icon: GiftIcon },
      { path: 'winners', label: 'Winners', Icon: TrophyIcon },
    ],
  },
];

function Menu(): ReactElement {
  const currentPath = useLocation().pathname.split('/')[1];
  const direction = { xs: 'row', md: 'column' } as const;
  return (
    <Stack component="nav" direction={direction} gap={{ md: 2 }} flex={1} overflow="auto">
      {MENU.map(({ heading, items }) => (
        <Stack key={heading} direction={direction} gap={0.25}>
          <Typography
            variant="overline"
            color="text.secondary"
            px={1.5}
            display={{ xs: 'none', md: 'block' }}
          >
            {heading}
          </Typography>
          {items.map(({ path, label, Icon }) => (
            <Button
              key={path}
              component={LinkBase}
              to={`/${path}`}
              aria-current={path === currentPath ? 'page' : undefined}
              startIcon={<Icon />}
              sx={{
                flexShrink: 0,
                justifyContent: 'flex-start',
                gap: 0.5,
                color: 'text.secondary',
                '&[aria-current]': { color: 'primary.main', bgcolor: 'action.selected' },
              }}
            >
              {label}
            </Button>
          ))}
        </Stack>
      ))}
    </Stack>
  );
}

/** A column beside the page, and a scrolling row above it in a narrow window. */
export function Sidebar(): ReactElement {
  const { identity } = useGetIdentity();
  const logout = useLogout();
  return (
    <Stack
      component="aside"
      gap={2}
      sx={{
        position: { xs: 'relative', md: 'sticky' },
        top: 0,
        flexShrink: 0,
        width: { md: 236 },
        height: { md: '100vh' },
        p: 2,
        bgcolor: 'background.paper',
        borderRight: 1,
        borderColor: 'divider',
      }}
    >
      <Box p={{ md: 1 }}>
        <Brand />
      </Box>
      <Menu />
      <Stack
        direction="row"
        alignItems="center"
        justifyContent="space-between"
        sx={{ position: { xs: 'absolute', md: 'static' }, right: 16, pl: 1.5 }}
      >
        <Typography
          variant="body2"
          color="text.secondary"
          noWrap
          display={{ xs: 'none', sm: 'block' }}
        >
          {identity?.fullName}
        </Typography>
        <Tooltip title="Sign out">
          <IconButton onClick={() => logout()}>
            <LogoutIcon fontSize="small" />
          </IconButton>
        </Tooltip>
      </Stack>
    </Stack>
  );
}
