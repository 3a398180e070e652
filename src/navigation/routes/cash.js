export const routes = [
  {
    name: 'Cash',
    path: 'cash',
    title: 'Cash in hand',
    loadScreen: () => import('../../screens/cash/CashScreen.js'),
  },
  {
    name: 'CashEntries',
    path: 'cash/entries',
    title: 'Money taken',
    loadScreen: () => import('../../screens/cash/CashEntriesScreen.js'),
  },
  {
    name: 'DaySheet',
    path: 'day-sheet',
    title: 'Day sheet',
    access: 'manageCash',
    loadScreen: () => import('../../screens/cash/DaySheetScreen.js'),
  },
  {
    name: 'DaySheetPrint',
    path: 'day-sheet/print',
    title: 'Print day sheet',
    access: 'manageCash',
    loadScreen: () => import('../../screens/cash/DaySheetPrintScreen.js'),
  },
];
