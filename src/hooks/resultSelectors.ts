// Values for a query's `selectFromResult`. The full result includes the request's status, so each refresh
// would render the screen again, even a hidden one whose data is unchanged.

type DataResult<Data> = { data?: Data; isError: boolean };
export type PagesResult<Row> = DataResult<{ pages: Row[][] }> & { hasNextPage: boolean };

export function selectData<Data>({ data, isError }: DataResult<Data>): DataResult<Data> {
  return { data, isError };
}

export function selectPages<Row>({ data, isError, hasNextPage }: PagesResult<Row>): PagesResult<Row> {
  return { data, isError, hasNextPage };
}
