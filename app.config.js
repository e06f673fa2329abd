// The native build embeds this file's result; platform/config.ts reads it.
module.exports = ({config}) => ({
  ...config,
  extra: {
    apiUrl: process.env.RIFFLE_API_URL || 'http://localhost:3000',
    googleWebClientId: process.env.RIFFLE_GOOGLE_WEB_CLIENT_ID ?? '',
    googleIosClientId: process.env.RIFFLE_GOOGLE_IOS_CLIENT_ID ?? '',
  },
});
