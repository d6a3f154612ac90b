import { useMutation } from "@tanstack/react-query"

export type Write<Input> = {
  run(input: Input): void
  busy: boolean
  error: Error | null
}

/** Called only while the component is still there, since they often navigate. */
type Outcomes<Result> = {
  onDone?(result: Result): void
  onError?(error: Error): void
}

/** A change on the server, with its progress and its error. */
export function useWrite<Result, Input = void>(
  send: (input: Input) => Promise<Result>,
  { onDone, onError }: Outcomes<Result> = {}
): Write<Input> {
  const { mutate, isPending, error } = useMutation({
    mutationFn: (input: Input) => send(input),
  })
  return {
    run: input =>
      mutate(input, { onSuccess: result => onDone?.(result), onError }),
    busy: isPending,
    error,
  }
}
