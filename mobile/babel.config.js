module.exports = {
  // Nothing imports Reanimated, so its worklet transform has no work to do.
  presets: [['babel-preset-expo', { worklets: false, reanimated: false }]],
};
