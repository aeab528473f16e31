/** The parts of the product. Each has one callable of this name, and a folder in every layer. */
export type AreaName = 'account' | 'people' | 'chat' | 'call' | 'status' | 'futurelock' | 'ludo';
