module.exports = ({ config }) => {
  const apiUrl = process.env.API_URL;
  if (!apiUrl) {
    throw new Error('API_URL is not set; expected the public URL of the API, https://HOST');
  }
  return { ...config, extra: { apiUrl: apiUrl.replace(/\/$/, '') } };
};
