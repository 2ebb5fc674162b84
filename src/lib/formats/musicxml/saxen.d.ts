// The part of saxen that the reader uses; the package ships no type declarations.
declare module "saxen" {
  /** Text and attribute values arrive with their entity references undecoded. */
  interface ParserListeners {
    openTag: (name: string, getAttributes: () => Record<string, string>) => void;
    closeTag: () => void;
    text: (text: string) => void;
    cdata: (text: string) => void;
    /** Receives a whole processing instruction. */
    question: (instruction: string) => void;
    error: (error: Error) => void;
  }

  export class Parser {
    on<Name extends keyof ParserListeners>(name: Name, listener: ParserListeners[Name]): this;
    write(chunk: string): this;
    end(): void;
  }
}
