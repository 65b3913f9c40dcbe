// The default address of `npm run dev`. The preview, the backend, the authorization page and the images share it.

export const DEV_HOST = '127.0.0.1'
export const DEV_PORT = Number(process.env.PORT || 3345)
export const DEV_URL = `http://${DEV_HOST}:${DEV_PORT}`
export const METRO_PORT = Number(process.env.RCT_METRO_PORT || 8081)
