module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  plugins: api.env('test') ? [] : ['./scripts/viem-imports.cjs'],
});
