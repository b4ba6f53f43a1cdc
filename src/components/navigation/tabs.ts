export const TABS = [
  { route: 'index', href: '/', title: 'lakes', icon: 'wind', sf: 'wind', md: 'air' },
  {
    route: 'alarms',
    href: '/alarms',
    title: 'alarms',
    icon: 'bell',
    sf: 'bell.fill',
    md: 'notifications',
  },
  {
    route: 'settings',
    href: '/settings',
    title: 'settings',
    icon: 'settings',
    sf: 'gearshape.fill',
    md: 'settings',
  },
] as const;
