import type { Destination } from '@/lib/widget/frame/types'
import type { WidgetHostPort } from '@/lib/widget/host'
import type { WidgetSize } from '@/lib/widget/layout/variants'

/** What the app needs from the device. An entry point hands these in. */
export interface Ports extends ControlPorts {
  widgetHost: WidgetHostPort
  launcher: LauncherPort
}

/** How the user moves between the home screen and the app. */
export interface LauncherPort {
  /** Reports each widget tap that opens the app, beginning with the one that launched it. */
  onOpen(listener: (destination: Destination) => void): () => void
  /** Puts the app away, so that the home screen shows again. */
  returnTo(): void
  /** Asks the launcher to place a widget. False where it cannot. */
  requestPin(size: WidgetSize): Promise<boolean>
}

export interface ControlPorts {
  http: HttpPort
  ssdp: SsdpPort
  wifi: WifiPort
  storage: StoragePort
  artFiles: ArtFilesPort
}

/** Sends one request, once: no cookie, no retry and no redirect followed. */
export type HttpPort = (request: HttpRequest) => Promise<HttpResponse>

export interface HttpRequest {
  url: string
  method: 'GET' | 'POST'
  headers: Record<string, string>
  body?: string
  /** Aborting also ends a body that is still arriving. */
  signal: AbortSignal
}

export interface HttpResponse {
  status: number
  /** Takes a lower-case name. */
  header(name: string): string | null
  body: AsyncIterable<Uint8Array>
}

/** Multicasts `message`, and reports each datagram that comes back within `listenMs`. */
export type SsdpPort = (
  message: string,
  listenMs: number,
  onReply: (reply: string) => void,
) => Promise<void>

export interface Network {
  onWifi: boolean
  /** Changes when the phone joins another network, even one that looks the same. */
  connectionId: string | null
  /** Null without the permission to read it. */
  name: string | null
  /** Such as 192.168.1.0/24. */
  subnet: string | null
}

export interface WifiPort {
  read(): Promise<Network>
  subscribe(onChange: (network: Network) => void): () => void
  mayReadName(): Promise<boolean>
  /** Shows the system's prompt, and resolves with whether it was granted. */
  askToReadName(): Promise<boolean>
}

export interface StoragePort {
  getItem(key: string): Promise<string | null>
  setItem(key: string, value: string): Promise<void>
  removeItem(key: string): Promise<void>
}

export interface ArtFile {
  name: string
  bytes: number
  savedAt: number
}

/** One folder of images. The system may delete any of them at any time. */
export interface ArtFilesPort {
  list(): Promise<ArtFile[]>
  /** The URI that draws the file, or null where it does not exist. */
  locate(name: string): Promise<string | null>
  /** Saves all of the file or none of it, and resolves with its URI. */
  write(name: string, content: Uint8Array): Promise<string>
  remove(name: string): Promise<void>
}
