import { useState, type ReactNode } from 'react'
import { MESSAGES } from '@/constants/messages'
import { counted } from '@/lib/numbers'
import type { AppState } from '@/lib/stores/state'
import Panel from '../Panel'
import Pill from '../Pill'
import AddressForm from '../setup/AddressForm'
import { SEARCH_PROBLEMS } from '../setup/SearchProblem'
import { useAppState, useController } from '../TunesillContext'
import Words from '../Words'
import { formatMoment } from './formatMoment'

function describeSearch({ discovery, household }: AppState): string {
  const { status, found, problem } = discovery
  const own = found.find(({ id }) => id === household?.id)
  const rooms = own && `Found ${counted(own.rooms.length, 'room')}`
  if (status === 'searching')
    return rooms ? `${rooms} so far…` : 'Listening for speakers…'
  if (rooms) return `${rooms} with ${counted(own.speakers.length, 'speaker')}.`
  return `${problem ? SEARCH_PROBLEMS[problem].title : MESSAGES.onlyOtherSystem}. Your saved rooms are kept.`
}

export default function SearchPanel(): ReactNode {
  const controller = useController()
  const [hasSearched, setSearched] = useState(false)
  const isRunning = useAppState(
    (state) => state.discovery.status === 'searching',
  )
  const result = useAppState(describeSearch)
  const lastAt = useAppState((state) => state.lastDiscoveryAt)
  const isBusy = hasSearched && isRunning
  const lastSearch =
    lastAt === null ? '' : ` Last searched ${formatMoment(lastAt)}.`

  return (
    <Panel title="Discovery">
      <Words
        kind="detail"
        tone={hasSearched ? 'ink' : 'muted'}
        aria-live="polite"
        className="mb-1"
      >
        {hasSearched
          ? result
          : `For when you add or move a speaker.${lastSearch}`}
      </Words>
      <Pill
        label={isBusy ? 'Searching…' : 'Re-run discovery'}
        icon="radar"
        busy={isBusy}
        onPress={() => {
          setSearched(true)
          void controller.discovery.search()
        }}
      />
      {hasSearched && <AddressForm />}
    </Panel>
  )
}
