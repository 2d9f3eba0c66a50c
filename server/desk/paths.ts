export const DESK_PATH = '/desk';
export const REPORTS_PATH = `${DESK_PATH}/reports`;
export const NEW_CONTEST_PATH = `${DESK_PATH}/new-contest`;

export const contestPath = <Id extends string>(id: Id) => `${DESK_PATH}/contests/${id}` as const;
export const entryPath = <Id extends string>(id: Id) => `${DESK_PATH}/entries/${id}` as const;
export const reportPath = <Id extends string>(takeId: Id) => `${DESK_PATH}/reports/${takeId}` as const;

/** The one form that carries a file, and so has a size limit of its own. */
export const PICTURE_FORM_PATH = `${contestPath(':id')}/picture` as const;
