export const sound = {
  setTitle: 'Click sound',
  sets: {
    woodblock: { name: 'Woodblock', description: 'Warm and easy on the ears' },
    beep: { name: 'Beep', description: 'A clear electronic tone' },
    cowbell: { name: 'Cowbell', description: 'Cuts through a loud kit' },
    claves: { name: 'Claves', description: 'High, bright and short' },
    rim: { name: 'Rim click', description: 'Dry, with no pitch' },
    hiHat: { name: 'Hi-hat', description: 'Crisp closed cymbals' },
  },
  volume: {
    title: 'Volume',
    description: 'Balances the three kinds of click',
    channels: { accent: 'Accent', beat: 'Beat', sub: 'Subdivision' },
    sliderLabel: '{{name}} volume',
  },
  phoneHaptics: { title: 'Phone haptics', description: 'Vibrates on each beat' },
  watchHaptics: {
    title: 'Watch haptics',
    statuses: {
      notPaired: 'No watch connected',
      appNotInstalled: 'Install Kizami on your watch',
      unreachable: 'Open Kizami on your watch',
      connected: 'Connected · vibrates on each beat',
    },
  },
  liveStatus: { title: 'Live status', description: 'Tempo on the lock screen' },
};
