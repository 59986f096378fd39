/** SVG path data of the line icons, on a 24 grid with round caps and joins. */
export const iconPaths = {
  arrowDown: 'M12 5v14M6 13l6 6 6-6',
  arrowUp: 'M12 19V5M6 11l6-6 6 6',
  article:
    'M6 3h12a1 1 0 0 1 1 1v16a1 1 0 0 1-1 1H6a1 1 0 0 1-1-1V4a1 1 0 0 1 1-1zM9 8h6M9 12h6M9 16h4',
  backpack: 'M6 10a4 4 0 0 1 4-4h4a4 4 0 0 1 4 4v10H6zM10 6V3.5h4V6M9 20v-6h6v6',
  bloodDrop: 'M12 3c4 5 6.5 8 6.5 11.5a6.5 6.5 0 0 1-13 0C5.5 11 8 8 12 3z',
  book: 'M12 6c-2-1.5-5-2-9-1.5v14c4-.5 7 0 9 1.5 2-1.5 5-2 9-1.5v-14c-4-.5-7 0-9 1.5zM12 6v14',
  bookmark: 'M7 4h10v17l-5-4-5 4z',
  bowl: 'M3 12h18a9 8 0 0 1-18 0zM9 8c-1.5-1.5 1.5-2.5 0-4M15 8c-1.5-1.5 1.5-2.5 0-4',
  cake: 'M4 20v-8l13-6c2 1 3 3 3 6v8zM4 12h16M4 16h16',
  calculator:
    'M7 3h10a2 2 0 0 1 2 2v14a2 2 0 0 1-2 2H7a2 2 0 0 1-2-2V5a2 2 0 0 1 2-2zM8.5 7h7M9 12h.01M12 12h.01M15 12h.01M9 16h.01M12 16h.01M15 16h.01',
  calendar:
    'M6 5h12a2 2 0 0 1 2 2v11a2 2 0 0 1-2 2H6a2 2 0 0 1-2-2V7a2 2 0 0 1 2-2zM4 10h16M8 3v4M16 3v4',
  check: 'M5 12.5l4.5 4.5L19 7.5',
  chevronBack: 'M15 5l-7 7 7 7',
  chevronDown: 'M6 9l6 6 6-6',
  chevronForward: 'M9 5l7 7-7 7',
  clock: 'M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18zM12 7v5l3 2',
  close: 'M6 6l12 12M18 6L6 18',
  crescent: 'M19 15A8 8 0 1 1 10 4a6.5 6.5 0 0 0 9 11z',
  cup: 'M6 7h12l-1.5 13a1 1 0 0 1-1 1h-7a1 1 0 0 1-1-1zM6.6 12h10.8M12 7l1-4h3',
  download: 'M12 3v12M8 11l4 4 4-4M5 15v5h14v-5',
  edit: 'M4 20l1-4.5L16 4.5a2.1 2.1 0 0 1 3 0l.5.5a2.1 2.1 0 0 1 0 3L8.5 19zM14 6.5l3.5 3.5',
  externalLink: 'M14 4h6v6M20 4l-9 9M18 14v5a1 1 0 0 1-1 1H5a1 1 0 0 1-1-1V7a1 1 0 0 1 1-1h5',
  globe: 'M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18zM3 12h18M12 3c-5 5-5 13 0 18 5-5 5-13 0-18z',
  glucoseMeter:
    'M9 2.5h6a3 3 0 0 1 3 3V14a4 4 0 0 1-4 4h-4a4 4 0 0 1-4-4V5.5a3 3 0 0 1 3-3zM9 6h6v4.5H9zM12 14h.01M12 18v4',
  home: 'M4 11l8-7 8 7v8a1 1 0 0 1-1 1h-4v-6H9v6H5a1 1 0 0 1-1-1z',
  info: 'M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18zM12 11v5M12 8h.01',
  lineChart: 'M4 4v15a1 1 0 0 0 1 1h15M8 15l3.5-5 3.5 3 4-6',
  lock: 'M6 10h12a1 1 0 0 1 1 1v8a1 1 0 0 1-1 1H6a1 1 0 0 1-1-1v-8a1 1 0 0 1 1-1zM8 10V7.5a4 4 0 0 1 8 0V10M12 14v2',
  lowGlucose:
    'M12 3c4 5 6.5 8 6.5 11.5a6.5 6.5 0 0 1-13 0C5.5 11 8 8 12 3zM12 11v6M9.5 14.5L12 17l2.5-2.5',
  message:
    'M5 4h14a2 2 0 0 1 2 2v9a2 2 0 0 1-2 2h-7l-5 4v-4H5a2 2 0 0 1-2-2V6a2 2 0 0 1 2-2zM8 9h8M8 12.5h5',
  minus: 'M5 12h14',
  offline:
    'M3 3l18 18M2.5 9a14 14 0 0 1 3.7-2.5M10.5 5.2A14 14 0 0 1 21.5 9M6 12.7a9 9 0 0 1 4.3-2.3M15.5 11a9 9 0 0 1 2.5 1.7M9.3 16.2a4 4 0 0 1 5.4 0M12 19.5h.01',
  person: 'M12 4a4 4 0 1 0 0 8 4 4 0 0 0 0-8zM4.5 20.5c1-7 14-7 15 0',
  phone:
    'M5 4h3.5l2 4.5-2.2 1.7a11 11 0 0 0 5.5 5.5l1.7-2.2 4.5 2V19a1.5 1.5 0 0 1-1.6 1.5C10.5 20 4 13.5 3.5 5.6A1.5 1.5 0 0 1 5 4z',
  plus: 'M12 5v14M5 12h14',
  refresh: 'M20 12a8 8 0 1 1-2.6-5.9L20 8.5M20 4v4.5h-4.5',
  search: 'M11 4a7 7 0 1 0 0 14 7 7 0 0 0 0-14zM16 16l4.5 4.5',
  settings:
    'M4 7h9M17 7h3M4 17h3M11 17h9M15 5a2 2 0 1 0 0 4 2 2 0 0 0 0-4zM9 15a2 2 0 1 0 0 4 2 2 0 0 0 0-4z',
  share: 'M12 15V3M8 7l4-4 4 4M5 12v8h14v-8',
  shield: 'M12 3l7.5 3v5.5c0 4.5-3 8-7.5 9.5-4.5-1.5-7.5-5-7.5-9.5V6zM9 12l2.2 2.2L15.2 10',
  spoon: 'M4 20l8.5-8.5M12.5 11.5c-2.5-2.5 3-10 7-7 3 4-4.5 9.5-7 7z',
  star: 'M12 3.5l2.6 5.4 5.9.8-4.3 4.1 1 5.9-5.2-2.8-5.2 2.8 1-5.9L3.5 9.7l5.9-.8z',
  stethoscope:
    'M6 3v6a4 4 0 0 0 8 0V3M10 13v3a4.5 4.5 0 0 0 9 0v-2M19 10a2 2 0 1 0 0 4 2 2 0 0 0 0-4z',
  sun: 'M12 8a4 4 0 1 0 0 8 4 4 0 0 0 0-8zM12 2v2M12 20v2M2 12h2M20 12h2M5 5l1.5 1.5M17.5 17.5L19 19M5 19l1.5-1.5M17.5 6.5L19 5',
  syringe:
    'M14 5.5l4.5 4.5M15 6.5l-9 9V18h2.5l9-9M16.2 7.8L19 5M17.5 3.5l3 3M6 18l-3 3M9.5 12l1.5 1.5M12 9.5l1.5 1.5',
  target:
    'M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18zM12 7.5a4.5 4.5 0 1 0 0 9 4.5 4.5 0 0 0 0-9zM12 12h.01',
  thermometer: 'M10 13.5V5a2 2 0 0 1 4 0v8.5a4 4 0 1 1-4 0zM12 9v8',
  timer: 'M12 6a7.5 7.5 0 1 0 0 15 7.5 7.5 0 0 0 0-15zM12 10v4l2 1.5M10 3h4',
  trash: 'M4 7h16M9 7V4h6v3M6 7l1 13h10l1-13M10 11v5M14 11v5',
  video:
    'M5 5h14a2 2 0 0 1 2 2v10a2 2 0 0 1-2 2H5a2 2 0 0 1-2-2V7a2 2 0 0 1 2-2zM10.5 9.5v5l4-2.5z',
  warning: 'M12 4l9 16H3zM12 10v4M12 17h.01',
} as const;

export type IconName = keyof typeof iconPaths;

export const ICON_STROKE_WIDTH = 1.8;

/** The logo is a filled `drop` with stroked `graduations`, on the same grid. */
export const logoPaths = {
  drop: iconPaths.bloodDrop,
  graduations: 'M12.2 11.4h2.6M13.2 14.4h2.8M12.2 17.4h2.6',
} as const;
