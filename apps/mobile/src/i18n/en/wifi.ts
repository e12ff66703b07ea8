export const wifi = {
  title: 'Wi-Fi Import',
} as const;
