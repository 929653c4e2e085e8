import type { paths } from './generated/schema';

export type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

export type PathOf<TMethod extends Method> = {
  [TPath in keyof paths]: paths[TPath][TMethod] extends { responses: unknown }
    ? TPath
    : never;
}[keyof paths];

type JsonOf<TMessage> = TMessage extends {
  content: { 'application/json': infer TJson };
}
  ? TJson
  : undefined;

type BodyOf<TRoute> = TRoute extends { requestBody: infer TBody }
  ? { body: JsonOf<TBody> }
  : { body?: never };

type ParametersOf<TRoute> = TRoute extends { parameters: infer TParameters }
  ? Omit<TParameters, 'header' | 'cookie'>
  : never;

/** The route's `path` and `query` parameters and its `body`. */
export type RequestOf<
  TMethod extends Method,
  TPath extends keyof paths,
> = ParametersOf<paths[TPath][TMethod]> & BodyOf<paths[TPath][TMethod]>;

export type ResponseOf<
  TMethod extends Method,
  TPath extends keyof paths,
> = paths[TPath][TMethod] extends { responses: infer TResponses }
  ? JsonOf<TResponses[keyof TResponses & (200 | 201 | 202 | 204)]>
  : never;

export interface UrlParameters {
  path?: Record<string, string>;
  query?: object;
}
