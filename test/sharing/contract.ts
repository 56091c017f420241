import { ApiClient, createSharedPair } from "./apiClient";
import { InMemoryShareRepository } from "./inMemoryShareRepository";
import { createTestServer } from "./testServer";
import { createLogger } from "../../server/logger";
import { PostgresShareRepository } from "../../server/postgres/postgresShareRepository";

const REPOSITORIES = [
  ["in memory", () => new InMemoryShareRepository()],
  [
    "on PostgreSQL",
    () => new PostgresShareRepository(process.env.CONTRACT_DATABASE_URL, createLogger("silent")),
  ],
];

export type ContractContext = {
  url: string;
  now: Date;
  owner: ApiClient;
  member: ApiClient;
  stranger: ApiClient;
};

/** Runs the tests against both repositories. Each test starts with a new share that has two members. */
export function describeContract(title: string, defineTests: (context: ContractContext) => void) {
  describe.each(REPOSITORIES)(`${title} %s`, (_name, createRepository) => {
    const context = {} as ContractContext;
    let server;

    beforeAll(async () => {
      server = await createTestServer({ repository: createRepository(), getNow: () => context.now });
      context.url = await server.app.listen({ host: "127.0.0.1", port: 0 });
    });
    beforeEach(async () => {
      context.now = new Date("2027-01-10T10:00:00Z");
      context.stranger = new ApiClient(context.url);
      Object.assign(context, await createSharedPair(context.url));
    });
    afterAll(() => server.app.close());

    defineTests(context);
  });
}
