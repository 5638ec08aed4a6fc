import { createContext, use } from 'react'
import { useStore } from 'zustand'
import type { Controller } from '@/lib/control/Controller'
import type { Tunesill } from '@/lib/createTunesill'
import type { AppState } from '@/lib/stores/state'

export const TunesillContext = createContext<Tunesill | null>(null)

export function useTunesill(): Tunesill {
  const tunesill = use(TunesillContext)
  if (!tunesill) throw new Error('This component belongs inside <App>')
  return tunesill
}

export function useController(): Controller {
  return useTunesill().controller
}

export function useAppState<Value>(select: (state: AppState) => Value): Value {
  return useStore(useController().store, select)
}
