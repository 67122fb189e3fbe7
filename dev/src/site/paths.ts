/** The dev site's own paths. Any other one shows the app. */
export const sitePaths = {
  panel: '/panel',
  closed: '/closed',
  /** Followed by a link's id, and then by any path of the server. */
  link: '/link/',
  /** Followed by a link's id: PUT cuts that link and DELETE restores it. */
  cut: '/cut-links/',
  /** What the panel shows of the inbox and the sample organization. */
  status: '/panel-status',
} as const;
