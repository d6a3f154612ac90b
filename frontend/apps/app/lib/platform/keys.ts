// Each gives the extra props that a browser's keyboard needs. Phones need none.

export function spaceBarProps(_press: () => void): object {
  return {}
}

export function arrowKeyProps(): object {
  return {}
}

export function enterKeyProps(_send: () => void): object {
  return {}
}
