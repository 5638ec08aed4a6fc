import { exportPage } from '@/dev/bundler'

/** All browser tests run against one export. */
export const setup = exportPage
