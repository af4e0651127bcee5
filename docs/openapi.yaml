openapi: 3.0.3
info:
  title: Woodnote
  version: 0.2.0
components:
  securitySchemes:
    token:
      type: http
      scheme: bearer
    mediaKey:
      type: apiKey
      in: query
      name: key
  schemas:
    Track:
      type: object
      required:
        - id
        - title
        - artistId
        - artistName
        - albumId
        - albumTitle
        - albumArtistId
        - albumArtistName
        - credits
        - artworkUrl
        - discNumber
        - trackNumber
        - albumPosition
        - work
        - movementNumber
        - year
        - originalYear
        - genres
        - durationMs
        - container
        - codec
        - lossless
        - sampleRate
        - sizeBytes
        - isExcerpt
        - isJoined
        - trackGain
        - albumGain
        - trackPeakDb
        - albumPeakDb
        - bpm
        - bpmConfidence
        - introEndMs
        - outroStartMs
        - introBeatMs
        - outroBeatMs
        - soundAtStart
        - soundAtEnd
        - hasLyrics
        - spoken
        - addedAt
        - liked
        - rating
        - resumeMs
        - likedAt
        - playCount
        - lastPlayedAt
      properties:
        id:
          type: string
        title:
          type: string
        artistId:
          type: string
        artistName:
          type: string
        albumId:
          type: string
        albumTitle:
          type: string
        albumArtistId:
          type: string
        albumArtistName:
          type: string
        credits:
          type: array
          items:
            type: object
            required:
              - id
              - name
            properties:
              id:
                type: string
              name:
                type: string
            additionalProperties: false
          description: Every artist of the track and of its album, where there are several
          nullable: true
        artworkUrl:
          type: string
          nullable: true
        discNumber:
          type: integer
          nullable: true
        trackNumber:
          type: integer
          nullable: true
        albumPosition:
          type: integer
        work:
          type: string
          nullable: true
        movementNumber:
          type: integer
          nullable: true
        year:
          type: integer
          nullable: true
        originalYear:
          type: integer
          nullable: true
        genres:
          type: array
          items:
            type: string
        durationMs:
          type: integer
        container:
          type: string
        codec:
          type: string
        lossless:
          type: boolean
        sampleRate:
          type: integer
          nullable: true
        sizeBytes:
          type: integer
        isExcerpt:
          type: boolean
          description: A cue sheet cuts it from a longer file, of which `sizeBytes` is its
            share
        isJoined:
          type: boolean
          description: Its file is several recordings end to end, so ask for it in a
            `format`
        trackGain:
          type: number
          nullable: true
        albumGain:
          type: number
          nullable: true
        trackPeakDb:
          type: number
          nullable: true
        albumPeakDb:
          type: number
          nullable: true
        bpm:
          type: number
          nullable: true
        bpmConfidence:
          type: number
          nullable: true
        introEndMs:
          type: integer
          nullable: true
        outroStartMs:
          type: integer
          nullable: true
        introBeatMs:
          type: integer
          nullable: true
        outroBeatMs:
          type: integer
          nullable: true
        soundAtStart:
          type: boolean
          nullable: true
        soundAtEnd:
          type: boolean
          nullable: true
        hasLyrics:
          type: boolean
        spoken:
          type: boolean
        addedAt:
          type: string
          format: date-time
        liked:
          type: boolean
        rating:
          type: integer
          description: 20 for each star. An imported one may have half stars
          nullable: true
        resumeMs:
          type: integer
          minimum: 0
          maximum: 2147483647
          description: Where it was left
          nullable: true
        likedAt:
          type: string
          format: date-time
          nullable: true
        playCount:
          type: integer
        lastPlayedAt:
          type: string
          format: date-time
          nullable: true
      additionalProperties: false
    Album:
      type: object
      required:
        - id
        - title
        - artistId
        - artistName
        - year
        - originalYear
        - releaseType
        - edition
        - addedAt
        - artworkUrl
        - liked
        - likedAt
        - rating
      properties:
        id:
          type: string
        title:
          type: string
        artistId:
          type: string
        artistName:
          type: string
        year:
          type: integer
          nullable: true
        originalYear:
          type: integer
          nullable: true
        releaseType:
          type: string
          enum:
            - album
            - ep
            - single
            - live
            - compilation
            - soundtrack
            - remix
            - other
        edition:
          type: string
          nullable: true
        addedAt:
          type: string
          format: date-time
        artworkUrl:
          type: string
          nullable: true
        liked:
          type: boolean
        likedAt:
          type: string
          format: date-time
          nullable: true
        rating:
          type: integer
          description: 20 for each star. An imported one may have half stars
          nullable: true
      additionalProperties: false
    Artist:
      type: object
      required:
        - id
        - name
        - trackCount
        - artworkUrl
        - liked
        - likedAt
      properties:
        id:
          type: string
        name:
          type: string
        trackCount:
          type: integer
        artworkUrl:
          type: string
          nullable: true
        liked:
          type: boolean
        likedAt:
          type: string
          format: date-time
          nullable: true
      additionalProperties: false
    Playlist:
      type: object
      required:
        - id
        - ownerId
        - ownerName
        - name
        - shared
        - updatedAt
        - revision
        - trackCount
        - unavailableCount
        - durationMs
        - artworkUrls
        - unmatchedLines
      properties:
        id:
          type: string
        ownerId:
          type: string
        ownerName:
          type: string
        name:
          type: string
        shared:
          type: boolean
        updatedAt:
          type: string
          format: date-time
        revision:
          type: integer
        trackCount:
          type: integer
        unavailableCount:
          type: integer
        durationMs:
          type: integer
        artworkUrls:
          type: array
          items:
            type: string
        unmatchedLines:
          type: array
          items:
            type: string
        trackIds:
          type: array
          items:
            type: string
        rules:
          type: object
          additionalProperties: true
          description: In the shape of an .nsp file. With rules, `trackIds` are what fits
            now
          nullable: true
      additionalProperties: false
    NewSession:
      type: object
      required:
        - token
        - expiresAt
        - mediaKey
        - deviceId
        - sharedScreen
        - user
      properties:
        token:
          type: string
        expiresAt:
          type: string
          format: date-time
        mediaKey:
          type: string
        deviceId:
          type: string
        sharedScreen:
          type: boolean
        user:
          type: object
          required:
            - id
            - username
            - role
          properties:
            id:
              type: string
            username:
              type: string
            role:
              type: string
              enum:
                - owner
                - member
                - guest
                - visitor
          additionalProperties: false
      additionalProperties: false
    Refusal:
      type: object
      required:
        - error
      properties:
        error:
          type: object
          required:
            - code
            - message
          properties:
            code:
              type: string
            message:
              type: string
            values:
              type: object
              additionalProperties: true
              description: What the sentence names, to word it in another language
          additionalProperties: false
      additionalProperties: false
paths:
  /api/ping:
    get:
      summary: Identify this server
      tags:
        - ping
      security: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - id
                  - name
                  - version
                  - demo
                  - converts
                properties:
                  id:
                    type: string
                  name:
                    type: string
                  version:
                    type: string
                  demo:
                    type: boolean
                  converts:
                    type: boolean
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/health:
    get:
      summary: Answer 200 while the database answers and has room, and 503 otherwise
      tags:
        - health
      security: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - status
                properties:
                  status:
                    type: string
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/auth/login:
    post:
      summary: Sign in with a password
      tags:
        - auth
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - username
                - password
              properties:
                username:
                  type: string
                  maxLength: 1000
                password:
                  type: string
                  maxLength: 1000
                device:
                  type: object
                  required:
                    - name
                    - kind
                  properties:
                    name:
                      type: string
                      maxLength: 60
                    kind:
                      type: string
                      enum:
                        - phone
                        - tablet
                        - computer
                        - tv
                        - watch
                  additionalProperties: false
              additionalProperties: false
      security: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/NewSession"
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/auth/invite/check:
    post:
      summary: Ask whether an invite can still be accepted
      tags:
        - auth
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - code
              properties:
                code:
                  type: string
                  maxLength: 1000
              additionalProperties: false
      security: []
      responses:
        "204":
          description: Default Response
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/auth/invite/accept:
    post:
      summary: Make an account with an invite, and sign in
      tags:
        - auth
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - code
                - username
                - password
              properties:
                code:
                  type: string
                  maxLength: 1000
                username:
                  type: string
                  maxLength: 1000
                password:
                  type: string
                  maxLength: 1000
                device:
                  type: object
                  required:
                    - name
                    - kind
                  properties:
                    name:
                      type: string
                      maxLength: 60
                    kind:
                      type: string
                      enum:
                        - phone
                        - tablet
                        - computer
                        - tv
                        - watch
                  additionalProperties: false
              additionalProperties: false
      parameters:
        - schema:
            type: string
            minLength: 16
            maxLength: 200
          in: header
          name: idempotency-key
          required: false
          description: A random value that makes the request safe to send again
      security: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/NewSession"
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/auth/reset/check:
    post:
      summary: Ask whose password a reset code sets
      tags:
        - auth
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - code
              properties:
                code:
                  type: string
                  maxLength: 1000
              additionalProperties: false
      security: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - username
                properties:
                  username:
                    type: string
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/auth/reset:
    post:
      summary: Choose a new password with a reset code, and sign in
      tags:
        - auth
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - code
                - password
              properties:
                code:
                  type: string
                  maxLength: 1000
                password:
                  type: string
                  maxLength: 1000
                device:
                  type: object
                  required:
                    - name
                    - kind
                  properties:
                    name:
                      type: string
                      maxLength: 60
                    kind:
                      type: string
                      enum:
                        - phone
                        - tablet
                        - computer
                        - tv
                        - watch
                  additionalProperties: false
              additionalProperties: false
      parameters:
        - schema:
            type: string
            minLength: 16
            maxLength: 200
          in: header
          name: idempotency-key
          required: false
          description: A random value that makes the request safe to send again
      security: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/NewSession"
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/auth/demo:
    post:
      summary: Sign in as a temporary guest
      tags:
        - auth
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: []
              properties:
                device:
                  type: object
                  required:
                    - name
                    - kind
                  properties:
                    name:
                      type: string
                      maxLength: 60
                    kind:
                      type: string
                      enum:
                        - phone
                        - tablet
                        - computer
                        - tv
                        - watch
                  additionalProperties: false
              additionalProperties: false
              nullable: true
      security: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/NewSession"
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/auth/session:
    get:
      summary: Describe this session, with a current media key
      tags:
        - auth
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - expiresAt
                  - mediaKey
                  - deviceId
                  - sharedScreen
                  - user
                properties:
                  expiresAt:
                    type: string
                    format: date-time
                  mediaKey:
                    type: string
                  deviceId:
                    type: string
                  sharedScreen:
                    type: boolean
                  user:
                    type: object
                    required:
                      - id
                      - username
                      - role
                    properties:
                      id:
                        type: string
                      username:
                        type: string
                      role:
                        type: string
                        enum:
                          - owner
                          - member
                          - guest
                          - visitor
                    additionalProperties: false
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/auth/logout:
    post:
      summary: End this session
      tags:
        - auth
      responses:
        "204":
          description: Default Response
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/account/password:
    post:
      summary: Change your password, which signs your other devices out
      tags:
        - account
      description: Not for guests or shared screens.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - currentPassword
                - password
              properties:
                currentPassword:
                  type: string
                  maxLength: 1000
                password:
                  type: string
                  maxLength: 1000
              additionalProperties: false
      parameters:
        - schema:
            type: string
            minLength: 16
            maxLength: 200
          in: header
          name: idempotency-key
          required: false
          description: A random value that makes the request safe to send again
      responses:
        "204":
          description: Default Response
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/account/sessions:
    get:
      summary: List your signed-in devices
      tags:
        - account
      description: Not for guests or shared screens.
      parameters:
        - schema:
            type: integer
            minimum: 1
            maximum: 1000
            default: 100
          in: query
          name: limit
          required: false
        - schema:
            type: string
            pattern: ^[0-9]{1,9}$
          in: query
          name: cursor
          required: false
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                  - total
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      required:
                        - id
                        - name
                        - kind
                        - createdAt
                        - lastUsedAt
                      properties:
                        id:
                          type: string
                        name:
                          type: string
                        kind:
                          type: string
                        createdAt:
                          type: string
                          format: date-time
                        lastUsedAt:
                          type: string
                          format: date-time
                      additionalProperties: false
                  nextCursor:
                    type: string
                    nullable: true
                  total:
                    type: integer
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/account/sessions/{id}:
    delete:
      summary: Sign one of your devices out
      tags:
        - account
      description: Not for guests or shared screens.
      parameters:
        - schema:
            type: string
            pattern: ^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$
          in: path
          name: id
          required: true
      responses:
        "204":
          description: Default Response
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/account/export:
    get:
      summary: Export your likes, ratings, resume places, history, playlists and
        choices for the wave
      tags:
        - account
      description: Not for guests or shared screens.
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - username
                  - likes
                  - albumLikes
                  - artistLikes
                  - ratings
                  - albumRatings
                  - artistRatings
                  - resumePlaces
                  - keepOuts
                  - albumKeepOuts
                  - artistKeepOuts
                  - genreKeepOuts
                  - letIns
                  - moodCorrections
                  - savedQueue
                  - history
                  - playCounts
                  - playlists
                  - savedWaves
                properties:
                  username:
                    type: string
                  likes:
                    type: array
                    items:
                      type: object
                      required:
                        - at
                        - trackId
                        - title
                        - artist
                        - album
                        - path
                        - durationMs
                        - musicBrainzId
                      properties:
                        at:
                          type: string
                          format: date-time
                          nullable: true
                        trackId:
                          type: string
                        title:
                          type: string
                        artist:
                          type: string
                        album:
                          type: string
                          nullable: true
                        path:
                          type: string
                        durationMs:
                          type: integer
                        musicBrainzId:
                          type: string
                          nullable: true
                      additionalProperties: false
                  albumLikes:
                    type: array
                    items:
                      type: object
                      required:
                        - at
                        - albumId
                        - album
                        - artist
                        - musicBrainzId
                      properties:
                        at:
                          type: string
                          format: date-time
                          nullable: true
                        albumId:
                          type: string
                        album:
                          type: string
                        artist:
                          type: string
                        musicBrainzId:
                          type: string
                          nullable: true
                      additionalProperties: false
                  artistLikes:
                    type: array
                    items:
                      type: object
                      required:
                        - at
                        - artistId
                        - artist
                        - musicBrainzId
                      properties:
                        at:
                          type: string
                          format: date-time
                          nullable: true
                        artistId:
                          type: string
                        artist:
                          type: string
                        musicBrainzId:
                          type: string
                          nullable: true
                      additionalProperties: false
                  ratings:
                    type: array
                    items:
                      type: object
                      required:
                        - at
                        - rating
                        - trackId
                        - title
                        - artist
                        - album
                        - path
                        - durationMs
                        - musicBrainzId
                      properties:
                        at:
                          type: string
                          format: date-time
                          nullable: true
                        rating:
                          type: integer
                        trackId:
                          type: string
                        title:
                          type: string
                        artist:
                          type: string
                        album:
                          type: string
                          nullable: true
                        path:
                          type: string
                        durationMs:
                          type: integer
                        musicBrainzId:
                          type: string
                          nullable: true
                      additionalProperties: false
                  albumRatings:
                    type: array
                    items:
                      type: object
                      required:
                        - at
                        - rating
                        - albumId
                        - album
                        - artist
                        - musicBrainzId
                      properties:
                        at:
                          type: string
                          format: date-time
                          nullable: true
                        rating:
                          type: integer
                        albumId:
                          type: string
                        album:
                          type: string
                        artist:
                          type: string
                        musicBrainzId:
                          type: string
                          nullable: true
                      additionalProperties: false
                  artistRatings:
                    type: array
                    items:
                      type: object
                      required:
                        - at
                        - rating
                        - artistId
                        - artist
                        - musicBrainzId
                      properties:
                        at:
                          type: string
                          format: date-time
                          nullable: true
                        rating:
                          type: integer
                        artistId:
                          type: string
                        artist:
                          type: string
                        musicBrainzId:
                          type: string
                          nullable: true
                      additionalProperties: false
                  resumePlaces:
                    type: array
                    items:
                      type: object
                      required:
                        - at
                        - resumeMs
                        - comment
                        - trackId
                        - title
                        - artist
                        - album
                        - path
                        - durationMs
                        - musicBrainzId
                      properties:
                        at:
                          type: string
                          format: date-time
                          nullable: true
                        resumeMs:
                          type: integer
                        comment:
                          type: string
                          nullable: true
                        trackId:
                          type: string
                        title:
                          type: string
                        artist:
                          type: string
                        album:
                          type: string
                          nullable: true
                        path:
                          type: string
                        durationMs:
                          type: integer
                        musicBrainzId:
                          type: string
                          nullable: true
                      additionalProperties: false
                  keepOuts:
                    type: array
                    items:
                      type: object
                      required:
                        - at
                        - trackId
                        - title
                        - artist
                        - album
                        - path
                        - durationMs
                        - musicBrainzId
                      properties:
                        at:
                          type: string
                          format: date-time
                        trackId:
                          type: string
                        title:
                          type: string
                        artist:
                          type: string
                        album:
                          type: string
                          nullable: true
                        path:
                          type: string
                        durationMs:
                          type: integer
                        musicBrainzId:
                          type: string
                          nullable: true
                      additionalProperties: false
                  albumKeepOuts:
                    type: array
                    items:
                      type: object
                      required:
                        - at
                        - albumId
                        - album
                        - artist
                        - musicBrainzId
                      properties:
                        at:
                          type: string
                          format: date-time
                        albumId:
                          type: string
                        album:
                          type: string
                        artist:
                          type: string
                        musicBrainzId:
                          type: string
                          nullable: true
                      additionalProperties: false
                  artistKeepOuts:
                    type: array
                    items:
                      type: object
                      required:
                        - at
                        - artistId
                        - artist
                        - musicBrainzId
                      properties:
                        at:
                          type: string
                          format: date-time
                        artistId:
                          type: string
                        artist:
                          type: string
                        musicBrainzId:
                          type: string
                          nullable: true
                      additionalProperties: false
                  genreKeepOuts:
                    type: array
                    items:
                      type: object
                      required:
                        - at
                        - genre
                      properties:
                        at:
                          type: string
                          format: date-time
                        genre:
                          type: string
                      additionalProperties: false
                  letIns:
                    type: array
                    items:
                      type: object
                      required:
                        - kind
                      properties:
                        kind:
                          type: string
                      additionalProperties: false
                  moodCorrections:
                    type: array
                    items:
                      type: object
                      required:
                        - at
                        - moods
                        - trackId
                        - title
                        - artist
                        - album
                        - path
                        - durationMs
                        - musicBrainzId
                      properties:
                        at:
                          type: string
                          format: date-time
                        moods:
                          type: array
                          items:
                            type: string
                        trackId:
                          type: string
                        title:
                          type: string
                        artist:
                          type: string
                        album:
                          type: string
                          nullable: true
                        path:
                          type: string
                        durationMs:
                          type: integer
                        musicBrainzId:
                          type: string
                          nullable: true
                      additionalProperties: false
                  savedQueue:
                    type: array
                    items:
                      type: object
                      required:
                        - trackId
                        - title
                        - artist
                        - album
                        - path
                        - durationMs
                        - musicBrainzId
                      properties:
                        trackId:
                          type: string
                        title:
                          type: string
                        artist:
                          type: string
                        album:
                          type: string
                          nullable: true
                        path:
                          type: string
                        durationMs:
                          type: integer
                        musicBrainzId:
                          type: string
                          nullable: true
                      additionalProperties: false
                  history:
                    type: array
                    items:
                      type: object
                      required:
                        - at
                        - kind
                        - positionMs
                        - isPlay
                        - teaches
                        - mood
                        - trackId
                        - title
                        - artist
                        - album
                        - path
                        - durationMs
                        - musicBrainzId
                      properties:
                        at:
                          type: string
                          format: date-time
                        kind:
                          type: string
                        positionMs:
                          type: integer
                        isPlay:
                          type: boolean
                        teaches:
                          type: boolean
                        mood:
                          type: string
                          nullable: true
                        trackId:
                          type: string
                        title:
                          type: string
                        artist:
                          type: string
                        album:
                          type: string
                          nullable: true
                        path:
                          type: string
                        durationMs:
                          type: integer
                        musicBrainzId:
                          type: string
                          nullable: true
                      additionalProperties: false
                  playCounts:
                    type: array
                    items:
                      type: object
                      required:
                        - playCount
                        - skipCount
                        - lastPlayedAt
                        - trackId
                        - title
                        - artist
                        - album
                        - path
                        - durationMs
                        - musicBrainzId
                      properties:
                        playCount:
                          type: integer
                        skipCount:
                          type: integer
                        lastPlayedAt:
                          type: string
                          format: date-time
                          nullable: true
                        trackId:
                          type: string
                        title:
                          type: string
                        artist:
                          type: string
                        album:
                          type: string
                          nullable: true
                        path:
                          type: string
                        durationMs:
                          type: integer
                        musicBrainzId:
                          type: string
                          nullable: true
                      additionalProperties: false
                  playlists:
                    type: array
                    items:
                      type: object
                      required:
                        - playlistId
                        - name
                        - comment
                        - shared
                        - rules
                        - tracks
                      properties:
                        playlistId:
                          type: string
                        name:
                          type: string
                        comment:
                          type: string
                          nullable: true
                        shared:
                          type: boolean
                        rules:
                          type: object
                          nullable: true
                        tracks:
                          type: array
                          items:
                            type: object
                            required:
                              - trackId
                              - title
                              - artist
                              - album
                              - path
                              - durationMs
                              - musicBrainzId
                            properties:
                              trackId:
                                type: string
                              title:
                                type: string
                              artist:
                                type: string
                              album:
                                type: string
                                nullable: true
                              path:
                                type: string
                              durationMs:
                                type: integer
                              musicBrainzId:
                                type: string
                                nullable: true
                            additionalProperties: false
                      additionalProperties: false
                  savedWaves:
                    type: array
                    items:
                      type: object
                      required:
                        - name
                        - settings
                      properties:
                        name:
                          type: string
                        settings:
                          type: object
                      additionalProperties: false
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/invites:
    get:
      summary: List invites, newest first
      tags:
        - invites
      description: Owners only.
      parameters:
        - schema:
            type: integer
            minimum: 1
            maximum: 1000
            default: 100
          in: query
          name: limit
          required: false
        - schema:
            type: string
            pattern: ^[0-9]{1,9}$
          in: query
          name: cursor
          required: false
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                  - total
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      required:
                        - code
                        - createdBy
                        - expiresAt
                        - usedAt
                        - usedBy
                        - revoked
                        - folderIds
                      properties:
                        code:
                          type: string
                        createdBy:
                          type: string
                        expiresAt:
                          type: string
                          format: date-time
                        usedAt:
                          type: string
                          format: date-time
                          nullable: true
                        usedBy:
                          type: string
                          nullable: true
                        revoked:
                          type: boolean
                        folderIds:
                          type: array
                          items:
                            type: string
                      additionalProperties: false
                  nextCursor:
                    type: string
                    nullable: true
                  total:
                    type: integer
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
    post:
      summary: Make a single-use invite, to the main music folder unless others are
        named
      tags:
        - invites
      description: Owners only.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: []
              properties:
                expiresInDays:
                  type: integer
                  minimum: 1
                  maximum: 30
                  default: 7
                folderIds:
                  type: array
                  items:
                    type: string
                    pattern: ^[1-9][0-9]{0,17}$
                  uniqueItems: true
                  maxItems: 1000
              additionalProperties: false
              nullable: true
      parameters:
        - schema:
            type: string
            minLength: 16
            maxLength: 200
          in: header
          name: idempotency-key
          required: false
          description: A random value that makes the request safe to send again
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - code
                  - createdBy
                  - expiresAt
                  - usedAt
                  - usedBy
                  - revoked
                  - folderIds
                properties:
                  code:
                    type: string
                  createdBy:
                    type: string
                  expiresAt:
                    type: string
                    format: date-time
                  usedAt:
                    type: string
                    format: date-time
                    nullable: true
                  usedBy:
                    type: string
                    nullable: true
                  revoked:
                    type: boolean
                  folderIds:
                    type: array
                    items:
                      type: string
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/invites/{code}:
    delete:
      summary: Revoke an invite
      tags:
        - invites
      description: Owners only.
      parameters:
        - schema:
            type: string
            maxLength: 1000
          in: path
          name: code
          required: true
      responses:
        "204":
          description: Default Response
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/members:
    get:
      summary: List owners and members
      tags:
        - members
      description: Owners only.
      parameters:
        - schema:
            type: integer
            minimum: 1
            maximum: 1000
            default: 100
          in: query
          name: limit
          required: false
        - schema:
            type: string
            pattern: ^[0-9]{1,9}$
          in: query
          name: cursor
          required: false
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                  - total
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      required:
                        - id
                        - username
                        - role
                        - createdAt
                        - folderIds
                        - sharedPlaylists
                      properties:
                        id:
                          type: string
                        username:
                          type: string
                        role:
                          type: string
                          enum:
                            - owner
                            - member
                        createdAt:
                          type: string
                          format: date-time
                        folderIds:
                          type: array
                          items:
                            type: string
                        sharedPlaylists:
                          type: integer
                      additionalProperties: false
                  nextCursor:
                    type: string
                    nullable: true
                  total:
                    type: integer
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/members/{id}:
    patch:
      summary: Change a member's role, set all their music folders, or give and
        withdraw some
      tags:
        - members
      description: Owners only.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: []
              properties:
                role:
                  type: string
                  enum:
                    - owner
                    - member
                folderIds:
                  type: array
                  items:
                    type: string
                    pattern: ^[1-9][0-9]{0,17}$
                  uniqueItems: true
                  maxItems: 1000
                giveFolderIds:
                  type: array
                  items:
                    type: string
                    pattern: ^[1-9][0-9]{0,17}$
                  uniqueItems: true
                  maxItems: 1000
                withdrawFolderIds:
                  type: array
                  items:
                    type: string
                    pattern: ^[1-9][0-9]{0,17}$
                  uniqueItems: true
                  maxItems: 1000
              additionalProperties: false
      parameters:
        - schema:
            type: string
            pattern: ^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$
          in: path
          name: id
          required: true
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - id
                  - username
                  - role
                  - createdAt
                  - folderIds
                  - sharedPlaylists
                properties:
                  id:
                    type: string
                  username:
                    type: string
                  role:
                    type: string
                    enum:
                      - owner
                      - member
                  createdAt:
                    type: string
                    format: date-time
                  folderIds:
                    type: array
                    items:
                      type: string
                  sharedPlaylists:
                    type: integer
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
    delete:
      summary: Remove a member, keeping their shared playlists as your own or deleting
        them
      tags:
        - members
      description: Owners only.
      parameters:
        - schema:
            type: string
            enum:
              - keep
              - delete
            default: keep
          in: query
          name: sharedPlaylists
          required: false
        - schema:
            type: string
            pattern: ^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$
          in: path
          name: id
          required: true
      responses:
        "204":
          description: Default Response
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/members/{id}/reset:
    post:
      summary: Make a single-use code with which a member chooses a new password
      tags:
        - members
      description: Owners only.
      parameters:
        - schema:
            type: string
            pattern: ^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$
          in: path
          name: id
          required: true
        - schema:
            type: string
            minLength: 16
            maxLength: 200
          in: header
          name: idempotency-key
          required: false
          description: A random value that makes the request safe to send again
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - code
                  - expiresAt
                properties:
                  code:
                    type: string
                  expiresAt:
                    type: string
                    format: date-time
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/library/scan:
    post:
      summary: Look through the music folders for changes
      tags:
        - library
      description: Owners only.
      responses:
        "202":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - scan
                properties:
                  scan:
                    type: object
                    required:
                      - state
                      - done
                      - total
                    properties:
                      state:
                        type: string
                      done:
                        type: integer
                      total:
                        type: integer
                    additionalProperties: false
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/library/problems:
    get:
      summary: What the scan could not read, and why
      tags:
        - library
      description: Owners only.
      parameters:
        - schema:
            type: integer
            minimum: 1
            maximum: 1000
            default: 100
          in: query
          name: limit
          required: false
        - schema:
            type: string
            pattern: ^[0-9]{1,9}$
          in: query
          name: cursor
          required: false
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                  - total
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      required:
                        - folderId
                        - path
                        - reason
                        - code
                      properties:
                        folderId:
                          type: string
                        path:
                          type: string
                        reason:
                          type: string
                        code:
                          type: string
                        detail:
                          type: string
                      additionalProperties: false
                  nextCursor:
                    type: string
                    nullable: true
                  total:
                    type: integer
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/library/folders:
    get:
      summary: The music folders, and whether each can be read
      tags:
        - library
      description: Owners only.
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                  - total
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      required:
                        - id
                        - name
                        - path
                        - kind
                        - trackCount
                        - spareCount
                        - memberCount
                        - unavailable
                        - unavailableReason
                        - scannedAt
                      properties:
                        id:
                          type: string
                        name:
                          type: string
                        path:
                          type: string
                        kind:
                          type: string
                          enum:
                            - main
                            - extra
                        trackCount:
                          type: integer
                        spareCount:
                          type: integer
                        memberCount:
                          type: integer
                        unavailable:
                          type: boolean
                        unavailableReason:
                          type: string
                          nullable: true
                        scannedAt:
                          type: string
                          format: date-time
                          nullable: true
                        unavailableCode:
                          type: string
                        unavailableDetail:
                          type: string
                      additionalProperties: false
                  nextCursor:
                    type: string
                    nullable: true
                  total:
                    type: integer
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/library:
    get:
      summary: Count the caller's music, and follow its scan and analysis
      tags:
        - library
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - tracks
                  - albums
                  - artists
                  - genres
                  - composers
                  - revision
                  - emptyReason
                  - scan
                  - analysis
                  - ffmpeg
                properties:
                  tracks:
                    type: integer
                  albums:
                    type: integer
                  artists:
                    type: integer
                  genres:
                    type: integer
                  composers:
                    type: integer
                  revision:
                    type: string
                  emptyReason:
                    type: string
                    enum:
                      - noFolder
                      - unreadable
                      - notShared
                      - noFiles
                      - null
                    nullable: true
                  scan:
                    type: object
                    required:
                      - state
                      - done
                      - total
                    properties:
                      state:
                        type: string
                        enum:
                          - idle
                          - running
                      done:
                        type: integer
                      total:
                        type: integer
                    additionalProperties: false
                  analysis:
                    type: object
                    required:
                      - state
                      - done
                      - total
                    properties:
                      state:
                        type: string
                        enum:
                          - idle
                          - running
                      done:
                        type: integer
                      total:
                        type: integer
                      remainingMs:
                        type: integer
                    additionalProperties: false
                  ffmpeg:
                    type: boolean
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/tracks:
    get:
      summary: List tracks
      tags:
        - tracks
      parameters:
        - schema:
            type: integer
            minimum: 1
            maximum: 1000
            default: 100
          in: query
          name: limit
          required: false
        - schema:
            type: string
            maxLength: 2000
          in: query
          name: cursor
          required: false
        - schema:
            type: string
          in: query
          name: rules
          required: false
          description: JSON in the shape of an .nsp file, such as
            {"all":[{"is":{"genre":"Jazz"}}]}
        - schema:
            type: string
            maxLength: 1000
          in: query
          name: genre
          required: false
        - schema:
            type: string
            maxLength: 1000
          in: query
          name: composer
          required: false
        - schema:
            type: string
            maxLength: 1000
          in: query
          name: work
          required: false
        - schema:
            type: string
            pattern: ^[1-9][0-9]{0,17}$
          in: query
          name: artistId
          required: false
        - schema:
            type: string
            pattern: ^[1-9][0-9]{0,17}$
          in: query
          name: musicFolderId
          required: false
        - schema:
            type: string
            maxLength: 4096
          in: query
          name: directory
          required: false
          description: "With musicFolderId: a directory in it, such as Kiln/Arcades"
        - schema:
            type: boolean
          in: query
          name: deep
          required: false
          description: "With musicFolderId: also the tracks in directories beneath"
        - schema:
            type: boolean
          in: query
          name: liked
          required: false
        - schema:
            type: integer
            minimum: 20
            maximum: 100
            multipleOf: 20
          in: query
          name: minRating
          required: false
          description: 20 for each star
        - schema:
            type: boolean
          in: query
          name: played
          required: false
        - schema:
            type: integer
            minimum: 0
            maximum: 2147483647
            default: 0
          in: query
          name: seed
          required: false
        - schema:
            type: boolean
          in: query
          name: reverse
          required: false
        - schema:
            type: string
            pattern: ^[0-9]{1,18}(,[0-9]{1,18}){0,99}$
          in: query
          name: after
          required: false
          description: Track ids, with commas. The page starts behind the first of them
            that the list holds, or else at the top
        - schema:
            type: integer
            minimum: 0
            maximum: 2147483647
            default: 0
          in: query
          name: offset
          required: false
        - schema:
            type: string
            enum:
              - title
              - artist
              - album
              - year
              - added
              - path
              - length
              - liked
              - rating
              - played
              - plays
              - shuffle
              - rules
          in: query
          name: sort
          required: false
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                  - total
                  - durationMs
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/Track"
                  nextCursor:
                    type: string
                    nullable: true
                  total:
                    type: integer
                  durationMs:
                    type: integer
                    description: Of the whole list
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/tracks/index:
    get:
      summary: Find where each initial begins in a list of tracks
      tags:
        - tracks
      parameters:
        - schema:
            type: string
          in: query
          name: rules
          required: false
          description: JSON in the shape of an .nsp file, such as
            {"all":[{"is":{"genre":"Jazz"}}]}
        - schema:
            type: string
            maxLength: 1000
          in: query
          name: genre
          required: false
        - schema:
            type: string
            maxLength: 1000
          in: query
          name: composer
          required: false
        - schema:
            type: string
            maxLength: 1000
          in: query
          name: work
          required: false
        - schema:
            type: string
            pattern: ^[1-9][0-9]{0,17}$
          in: query
          name: artistId
          required: false
        - schema:
            type: string
            pattern: ^[1-9][0-9]{0,17}$
          in: query
          name: musicFolderId
          required: false
        - schema:
            type: string
            maxLength: 4096
          in: query
          name: directory
          required: false
          description: "With musicFolderId: a directory in it, such as Kiln/Arcades"
        - schema:
            type: boolean
          in: query
          name: deep
          required: false
          description: "With musicFolderId: also the tracks in directories beneath"
        - schema:
            type: boolean
          in: query
          name: liked
          required: false
        - schema:
            type: integer
            minimum: 20
            maximum: 100
            multipleOf: 20
          in: query
          name: minRating
          required: false
          description: 20 for each star
        - schema:
            type: boolean
          in: query
          name: played
          required: false
        - schema:
            type: integer
            minimum: 0
            maximum: 2147483647
            default: 0
          in: query
          name: seed
          required: false
        - schema:
            type: boolean
          in: query
          name: reverse
          required: false
        - schema:
            type: string
            enum:
              - title
              - artist
              - album
            default: title
          in: query
          name: sort
          required: false
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - initials
                properties:
                  initials:
                    type: array
                    items:
                      type: object
                      required:
                        - label
                        - offset
                        - count
                      properties:
                        label:
                          type: string
                        offset:
                          type: integer
                        count:
                          type: integer
                      additionalProperties: false
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/albums:
    get:
      summary: List albums
      tags:
        - albums
      parameters:
        - schema:
            type: integer
            minimum: 1
            maximum: 1000
            default: 100
          in: query
          name: limit
          required: false
        - schema:
            type: string
            maxLength: 2000
          in: query
          name: cursor
          required: false
        - schema:
            type: string
          in: query
          name: rules
          required: false
          description: JSON in the shape of an .nsp file, such as
            {"all":[{"is":{"genre":"Jazz"}}]}
        - schema:
            type: string
            maxLength: 1000
          in: query
          name: genre
          required: false
        - schema:
            type: string
            maxLength: 1000
          in: query
          name: composer
          required: false
        - schema:
            type: string
            maxLength: 1000
          in: query
          name: work
          required: false
        - schema:
            type: string
            pattern: ^[1-9][0-9]{0,17}$
          in: query
          name: artistId
          required: false
        - schema:
            type: boolean
          in: query
          name: liked
          required: false
        - schema:
            type: integer
            minimum: 20
            maximum: 100
            multipleOf: 20
          in: query
          name: minRating
          required: false
          description: 20 for each star
        - schema:
            type: string
            maxLength: 1000
          in: query
          name: label
          required: false
        - schema:
            type: string
            enum:
              - album
              - ep
              - single
              - live
              - compilation
              - soundtrack
              - remix
              - other
          in: query
          name: releaseType
          required: false
        - schema:
            type: boolean
          in: query
          name: own
          required: false
          description: "With artistId: their own albums, or those that they only appear on"
        - schema:
            type: boolean
          in: query
          name: reverse
          required: false
        - schema:
            type: integer
            minimum: 0
            maximum: 2147483647
            default: 0
          in: query
          name: offset
          required: false
        - schema:
            type: string
            enum:
              - title
              - artist
              - year
              - added
              - liked
              - rating
          in: query
          name: sort
          required: false
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                  - total
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/Album"
                  nextCursor:
                    type: string
                    nullable: true
                  total:
                    type: integer
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/albums/index:
    get:
      summary: Find where each initial begins in a list of albums
      tags:
        - albums
      parameters:
        - schema:
            type: string
          in: query
          name: rules
          required: false
          description: JSON in the shape of an .nsp file, such as
            {"all":[{"is":{"genre":"Jazz"}}]}
        - schema:
            type: string
            maxLength: 1000
          in: query
          name: genre
          required: false
        - schema:
            type: string
            maxLength: 1000
          in: query
          name: composer
          required: false
        - schema:
            type: string
            maxLength: 1000
          in: query
          name: work
          required: false
        - schema:
            type: string
            pattern: ^[1-9][0-9]{0,17}$
          in: query
          name: artistId
          required: false
        - schema:
            type: boolean
          in: query
          name: liked
          required: false
        - schema:
            type: integer
            minimum: 20
            maximum: 100
            multipleOf: 20
          in: query
          name: minRating
          required: false
          description: 20 for each star
        - schema:
            type: string
            maxLength: 1000
          in: query
          name: label
          required: false
        - schema:
            type: string
            enum:
              - album
              - ep
              - single
              - live
              - compilation
              - soundtrack
              - remix
              - other
          in: query
          name: releaseType
          required: false
        - schema:
            type: boolean
          in: query
          name: own
          required: false
          description: "With artistId: their own albums, or those that they only appear on"
        - schema:
            type: boolean
          in: query
          name: reverse
          required: false
        - schema:
            type: string
            enum:
              - title
              - artist
            default: title
          in: query
          name: sort
          required: false
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - initials
                properties:
                  initials:
                    type: array
                    items:
                      type: object
                      required:
                        - label
                        - offset
                        - count
                      properties:
                        label:
                          type: string
                        offset:
                          type: integer
                        count:
                          type: integer
                      additionalProperties: false
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/artists:
    get:
      summary: List artists
      tags:
        - artists
      parameters:
        - schema:
            type: integer
            minimum: 1
            maximum: 1000
            default: 100
          in: query
          name: limit
          required: false
        - schema:
            type: string
            maxLength: 2000
          in: query
          name: cursor
          required: false
        - schema:
            type: boolean
          in: query
          name: liked
          required: false
        - schema:
            type: boolean
          in: query
          name: reverse
          required: false
        - schema:
            type: integer
            minimum: 0
            maximum: 2147483647
            default: 0
          in: query
          name: offset
          required: false
        - schema:
            type: string
            enum:
              - name
              - size
              - liked
          in: query
          name: sort
          required: false
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                  - total
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      required:
                        - id
                        - name
                        - trackCount
                        - artworkUrl
                        - liked
                        - likedAt
                        - artworkUrls
                      properties:
                        id:
                          type: string
                        name:
                          type: string
                        trackCount:
                          type: integer
                        artworkUrl:
                          type: string
                          nullable: true
                        liked:
                          type: boolean
                        likedAt:
                          type: string
                          format: date-time
                          nullable: true
                        artworkUrls:
                          type: array
                          items:
                            type: string
                          description: Up to four of their covers, unless they have a picture
                      additionalProperties: false
                  nextCursor:
                    type: string
                    nullable: true
                  total:
                    type: integer
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/artists/index:
    get:
      summary: Find where each initial begins in a list of artists
      tags:
        - artists
      parameters:
        - schema:
            type: boolean
          in: query
          name: liked
          required: false
        - schema:
            type: boolean
          in: query
          name: reverse
          required: false
        - schema:
            type: string
            enum:
              - name
            default: name
          in: query
          name: sort
          required: false
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - initials
                properties:
                  initials:
                    type: array
                    items:
                      type: object
                      required:
                        - label
                        - offset
                        - count
                      properties:
                        label:
                          type: string
                        offset:
                          type: integer
                        count:
                          type: integer
                      additionalProperties: false
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/genres:
    get:
      summary: List genres
      tags:
        - genres
      parameters:
        - schema:
            type: integer
            minimum: 1
            maximum: 1000
            default: 100
          in: query
          name: limit
          required: false
        - schema:
            type: string
            maxLength: 2000
          in: query
          name: cursor
          required: false
        - schema:
            type: boolean
          in: query
          name: reverse
          required: false
        - schema:
            type: integer
            minimum: 0
            maximum: 2147483647
            default: 0
          in: query
          name: offset
          required: false
        - schema:
            type: string
            enum:
              - name
              - size
          in: query
          name: sort
          required: false
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                  - total
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      required:
                        - name
                        - trackCount
                        - artworkUrls
                      properties:
                        name:
                          type: string
                        trackCount:
                          type: integer
                        artworkUrls:
                          type: array
                          items:
                            type: string
                          description: Up to four covers, for a mosaic
                      additionalProperties: false
                  nextCursor:
                    type: string
                    nullable: true
                  total:
                    type: integer
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/genres/index:
    get:
      summary: Find where each initial begins in a list of genres
      tags:
        - genres
      parameters:
        - schema:
            type: boolean
          in: query
          name: reverse
          required: false
        - schema:
            type: string
            enum:
              - name
            default: name
          in: query
          name: sort
          required: false
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - initials
                properties:
                  initials:
                    type: array
                    items:
                      type: object
                      required:
                        - label
                        - offset
                        - count
                      properties:
                        label:
                          type: string
                        offset:
                          type: integer
                        count:
                          type: integer
                      additionalProperties: false
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/composers:
    get:
      summary: List composers
      tags:
        - composers
      parameters:
        - schema:
            type: integer
            minimum: 1
            maximum: 1000
            default: 100
          in: query
          name: limit
          required: false
        - schema:
            type: string
            maxLength: 2000
          in: query
          name: cursor
          required: false
        - schema:
            type: boolean
          in: query
          name: reverse
          required: false
        - schema:
            type: integer
            minimum: 0
            maximum: 2147483647
            default: 0
          in: query
          name: offset
          required: false
        - schema:
            type: string
            enum:
              - name
              - size
          in: query
          name: sort
          required: false
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                  - total
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      required:
                        - name
                        - trackCount
                        - artworkUrls
                      properties:
                        name:
                          type: string
                        trackCount:
                          type: integer
                        artworkUrls:
                          type: array
                          items:
                            type: string
                          description: Up to four covers, for a mosaic
                      additionalProperties: false
                  nextCursor:
                    type: string
                    nullable: true
                  total:
                    type: integer
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/composers/index:
    get:
      summary: Find where each initial begins in a list of composers
      tags:
        - composers
      parameters:
        - schema:
            type: boolean
          in: query
          name: reverse
          required: false
        - schema:
            type: string
            enum:
              - name
            default: name
          in: query
          name: sort
          required: false
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - initials
                properties:
                  initials:
                    type: array
                    items:
                      type: object
                      required:
                        - label
                        - offset
                        - count
                      properties:
                        label:
                          type: string
                        offset:
                          type: integer
                        count:
                          type: integer
                      additionalProperties: false
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/works:
    get:
      summary: List works
      tags:
        - works
      parameters:
        - schema:
            type: integer
            minimum: 1
            maximum: 1000
            default: 100
          in: query
          name: limit
          required: false
        - schema:
            type: string
            maxLength: 2000
          in: query
          name: cursor
          required: false
        - schema:
            type: string
            maxLength: 1000
          in: query
          name: composer
          required: false
        - schema:
            type: boolean
          in: query
          name: reverse
          required: false
        - schema:
            type: integer
            minimum: 0
            maximum: 2147483647
            default: 0
          in: query
          name: offset
          required: false
        - schema:
            type: string
            enum:
              - name
              - size
          in: query
          name: sort
          required: false
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                  - total
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      required:
                        - name
                        - trackCount
                        - recordingCount
                      properties:
                        name:
                          type: string
                        trackCount:
                          type: integer
                        recordingCount:
                          type: integer
                          description: The albums that it is on
                      additionalProperties: false
                  nextCursor:
                    type: string
                    nullable: true
                  total:
                    type: integer
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/works/index:
    get:
      summary: Find where each initial begins in a list of works
      tags:
        - works
      parameters:
        - schema:
            type: string
            maxLength: 1000
          in: query
          name: composer
          required: false
        - schema:
            type: boolean
          in: query
          name: reverse
          required: false
        - schema:
            type: string
            enum:
              - name
            default: name
          in: query
          name: sort
          required: false
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - initials
                properties:
                  initials:
                    type: array
                    items:
                      type: object
                      required:
                        - label
                        - offset
                        - count
                      properties:
                        label:
                          type: string
                        offset:
                          type: integer
                        count:
                          type: integer
                      additionalProperties: false
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/tracks/chips:
    get:
      summary: Count the tracks that each filter would leave
      tags:
        - tracks
      parameters:
        - schema:
            type: string
          in: query
          name: rules
          required: false
          description: JSON in the shape of an .nsp file, such as
            {"all":[{"is":{"genre":"Jazz"}}]}
        - schema:
            type: string
            enum:
              - genre
              - decade
              - label
              - releaseType
              - format
              - lossless
              - mood
              - liked
              - rating
              - unplayed
          in: query
          name: kind
          required: false
        - schema:
            type: string
            enum:
              - genre
              - decade
              - label
              - releaseType
              - format
              - lossless
              - mood
              - liked
              - rating
              - unplayed
          in: query
          name: except
          required: false
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - chips
                properties:
                  chips:
                    type: array
                    items:
                      type: object
                      required:
                        - kind
                        - value
                        - count
                      properties:
                        kind:
                          type: string
                          enum:
                            - genre
                            - decade
                            - label
                            - releaseType
                            - format
                            - lossless
                            - mood
                            - liked
                            - rating
                            - unplayed
                        value:
                          description: A name, a number or true, as the kind has it
                        count:
                          type: integer
                      additionalProperties: false
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/albums/chips:
    get:
      summary: Count the albums that each filter would leave
      tags:
        - albums
      parameters:
        - schema:
            type: string
          in: query
          name: rules
          required: false
          description: JSON in the shape of an .nsp file, such as
            {"all":[{"is":{"genre":"Jazz"}}]}
        - schema:
            type: string
            enum:
              - genre
              - decade
              - label
              - releaseType
              - format
              - lossless
              - mood
              - liked
              - rating
          in: query
          name: kind
          required: false
        - schema:
            type: string
            enum:
              - genre
              - decade
              - label
              - releaseType
              - format
              - lossless
              - mood
              - liked
              - rating
          in: query
          name: except
          required: false
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - chips
                properties:
                  chips:
                    type: array
                    items:
                      type: object
                      required:
                        - kind
                        - value
                        - count
                      properties:
                        kind:
                          type: string
                          enum:
                            - genre
                            - decade
                            - label
                            - releaseType
                            - format
                            - lossless
                            - mood
                            - liked
                            - rating
                            - unplayed
                        value:
                          description: A name, a number or true, as the kind has it
                        count:
                          type: integer
                      additionalProperties: false
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/search/chips:
    get:
      summary: Find the filters that the words of a search name
      tags:
        - search
      parameters:
        - schema:
            type: string
            maxLength: 200
          in: query
          name: q
          required: true
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - chips
                properties:
                  chips:
                    type: array
                    items:
                      type: object
                      required:
                        - kind
                        - value
                      properties:
                        kind:
                          type: string
                          enum:
                            - genre
                            - decade
                            - label
                            - releaseType
                            - format
                            - lossless
                            - mood
                            - liked
                            - rating
                            - unplayed
                        value:
                          description: A name, a number or true, as the kind has it
                      additionalProperties: false
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/directories:
    get:
      summary: List the directories in a directory that hold music
      tags:
        - directories
      parameters:
        - schema:
            type: string
            pattern: ^[1-9][0-9]{0,17}$
          in: query
          name: musicFolderId
          required: false
          description: "Without it: the caller's music folders, or what is in the only one"
        - schema:
            type: string
            maxLength: 4096
          in: query
          name: path
          required: false
          description: "With musicFolderId: a directory in it, such as Kiln/Arcades"
        - schema:
            type: integer
            minimum: 1
            maximum: 1000
            default: 100
          in: query
          name: limit
          required: false
        - schema:
            type: integer
            minimum: 0
            maximum: 2147483647
            default: 0
          in: query
          name: offset
          required: false
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - musicFolderId
                  - musicFolderName
                  - ownTrackCount
                  - items
                  - total
                properties:
                  musicFolderId:
                    type: string
                    nullable: true
                  musicFolderName:
                    type: string
                    description: Where the caller has several
                    nullable: true
                  ownTrackCount:
                    type: integer
                    description: In the directory itself
                  items:
                    type: array
                    items:
                      type: object
                      required:
                        - musicFolderId
                        - path
                        - name
                        - trackCount
                        - artworkUrls
                      properties:
                        musicFolderId:
                          type: string
                        path:
                          type: string
                        name:
                          type: string
                        trackCount:
                          type: integer
                          description: At any depth
                        artworkUrls:
                          type: array
                          items:
                            type: string
                          description: Up to four covers, for a mosaic
                      additionalProperties: false
                  total:
                    type: integer
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/directories/index:
    get:
      summary: Find where each initial begins in a list of directories
      tags:
        - directories
      parameters:
        - schema:
            type: string
            pattern: ^[1-9][0-9]{0,17}$
          in: query
          name: musicFolderId
          required: false
          description: "Without it: the caller's music folders, or what is in the only one"
        - schema:
            type: string
            maxLength: 4096
          in: query
          name: path
          required: false
          description: "With musicFolderId: a directory in it, such as Kiln/Arcades"
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - initials
                properties:
                  initials:
                    type: array
                    items:
                      type: object
                      required:
                        - label
                        - offset
                        - count
                      properties:
                        label:
                          type: string
                        offset:
                          type: integer
                        count:
                          type: integer
                      additionalProperties: false
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/tracks/{id}:
    get:
      summary: Get a track with its credits
      tags:
        - tracks
      parameters:
        - schema:
            type: string
            pattern: ^[1-9][0-9]{0,17}$
          in: path
          name: id
          required: true
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - id
                  - title
                  - artistId
                  - artistName
                  - albumId
                  - albumTitle
                  - albumArtistId
                  - albumArtistName
                  - credits
                  - artworkUrl
                  - discNumber
                  - trackNumber
                  - albumPosition
                  - work
                  - movementNumber
                  - year
                  - originalYear
                  - genres
                  - durationMs
                  - container
                  - codec
                  - lossless
                  - sampleRate
                  - sizeBytes
                  - isExcerpt
                  - isJoined
                  - trackGain
                  - albumGain
                  - trackPeakDb
                  - albumPeakDb
                  - bpm
                  - bpmConfidence
                  - introEndMs
                  - outroStartMs
                  - introBeatMs
                  - outroBeatMs
                  - soundAtStart
                  - soundAtEnd
                  - hasLyrics
                  - spoken
                  - addedAt
                  - liked
                  - rating
                  - resumeMs
                  - likedAt
                  - playCount
                  - lastPlayedAt
                  - composers
                  - movement
                  - bitRate
                  - bitDepth
                  - sortName
                  - musicBrainzId
                  - artists
                  - date
                  - originalDate
                  - labels
                  - catalogNumbers
                  - conductors
                  - performers
                  - path
                  - discSubtitle
                  - moods
                  - comment
                  - channels
                properties:
                  id:
                    type: string
                  title:
                    type: string
                  artistId:
                    type: string
                  artistName:
                    type: string
                  albumId:
                    type: string
                  albumTitle:
                    type: string
                  albumArtistId:
                    type: string
                  albumArtistName:
                    type: string
                  credits:
                    type: array
                    items:
                      type: object
                      required:
                        - id
                        - name
                      properties:
                        id:
                          type: string
                        name:
                          type: string
                      additionalProperties: false
                    description: Every artist of the track and of its album, where there are several
                    nullable: true
                  artworkUrl:
                    type: string
                    nullable: true
                  discNumber:
                    type: integer
                    nullable: true
                  trackNumber:
                    type: integer
                    nullable: true
                  albumPosition:
                    type: integer
                  work:
                    type: string
                    nullable: true
                  movementNumber:
                    type: integer
                    nullable: true
                  year:
                    type: integer
                    nullable: true
                  originalYear:
                    type: integer
                    nullable: true
                  genres:
                    type: array
                    items:
                      type: string
                  durationMs:
                    type: integer
                  container:
                    type: string
                  codec:
                    type: string
                  lossless:
                    type: boolean
                  sampleRate:
                    type: integer
                    nullable: true
                  sizeBytes:
                    type: integer
                  isExcerpt:
                    type: boolean
                    description: A cue sheet cuts it from a longer file, of which `sizeBytes` is its
                      share
                  isJoined:
                    type: boolean
                    description: Its file is several recordings end to end, so ask for it in a
                      `format`
                  trackGain:
                    type: number
                    nullable: true
                  albumGain:
                    type: number
                    nullable: true
                  trackPeakDb:
                    type: number
                    nullable: true
                  albumPeakDb:
                    type: number
                    nullable: true
                  bpm:
                    type: number
                    nullable: true
                  bpmConfidence:
                    type: number
                    nullable: true
                  introEndMs:
                    type: integer
                    nullable: true
                  outroStartMs:
                    type: integer
                    nullable: true
                  introBeatMs:
                    type: integer
                    nullable: true
                  outroBeatMs:
                    type: integer
                    nullable: true
                  soundAtStart:
                    type: boolean
                    nullable: true
                  soundAtEnd:
                    type: boolean
                    nullable: true
                  hasLyrics:
                    type: boolean
                  spoken:
                    type: boolean
                  addedAt:
                    type: string
                    format: date-time
                  liked:
                    type: boolean
                  rating:
                    type: integer
                    description: 20 for each star. An imported one may have half stars
                    nullable: true
                  resumeMs:
                    type: integer
                    minimum: 0
                    maximum: 2147483647
                    description: Where it was left
                    nullable: true
                  likedAt:
                    type: string
                    format: date-time
                    nullable: true
                  playCount:
                    type: integer
                  lastPlayedAt:
                    type: string
                    format: date-time
                    nullable: true
                  composers:
                    type: array
                    items:
                      type: string
                  movement:
                    type: string
                    nullable: true
                  bitRate:
                    type: integer
                    description: In kbit/s
                    nullable: true
                  bitDepth:
                    type: integer
                    nullable: true
                  sortName:
                    type: string
                    nullable: true
                  musicBrainzId:
                    type: string
                    nullable: true
                  artists:
                    type: array
                    items:
                      type: object
                      required:
                        - id
                        - name
                      properties:
                        id:
                          type: string
                        name:
                          type: string
                      additionalProperties: false
                  date:
                    type: string
                    description: "As exact as its tag: 1959, 1959-08 or 1959-08-17"
                    nullable: true
                  originalDate:
                    type: string
                    description: "As exact as its tag: 1959, 1959-08 or 1959-08-17"
                    nullable: true
                  labels:
                    type: array
                    items:
                      type: string
                  catalogNumbers:
                    type: array
                    items:
                      type: string
                  conductors:
                    type: array
                    items:
                      type: string
                  performers:
                    type: array
                    items:
                      type: object
                      required:
                        - name
                        - role
                      properties:
                        name:
                          type: string
                        role:
                          type: string
                          nullable: true
                      additionalProperties: false
                  path:
                    type: string
                    description: Within its music folder
                  discSubtitle:
                    type: string
                    nullable: true
                  moods:
                    type: array
                    items:
                      type: string
                  comment:
                    type: string
                    nullable: true
                  channels:
                    type: integer
                    nullable: true
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/albums/{id}:
    get:
      summary: Get an album with its tracks
      tags:
        - albums
      parameters:
        - schema:
            type: string
            pattern: ^[1-9][0-9]{0,17}$
          in: path
          name: id
          required: true
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - id
                  - title
                  - artistId
                  - artistName
                  - year
                  - originalYear
                  - releaseType
                  - edition
                  - addedAt
                  - artworkUrl
                  - liked
                  - likedAt
                  - rating
                  - sortName
                  - musicBrainzId
                  - artists
                  - date
                  - originalDate
                  - labels
                  - catalogNumbers
                  - discSubtitles
                  - composers
                  - conductors
                  - performers
                  - moreByArtist
                  - tracks
                properties:
                  id:
                    type: string
                  title:
                    type: string
                  artistId:
                    type: string
                  artistName:
                    type: string
                  year:
                    type: integer
                    nullable: true
                  originalYear:
                    type: integer
                    nullable: true
                  releaseType:
                    type: string
                    enum:
                      - album
                      - ep
                      - single
                      - live
                      - compilation
                      - soundtrack
                      - remix
                      - other
                  edition:
                    type: string
                    nullable: true
                  addedAt:
                    type: string
                    format: date-time
                  artworkUrl:
                    type: string
                    nullable: true
                  liked:
                    type: boolean
                  likedAt:
                    type: string
                    format: date-time
                    nullable: true
                  rating:
                    type: integer
                    description: 20 for each star. An imported one may have half stars
                    nullable: true
                  sortName:
                    type: string
                    nullable: true
                  musicBrainzId:
                    type: string
                    nullable: true
                  artists:
                    type: array
                    items:
                      type: object
                      required:
                        - id
                        - name
                      properties:
                        id:
                          type: string
                        name:
                          type: string
                      additionalProperties: false
                  date:
                    type: string
                    description: "As exact as its tag: 1959, 1959-08 or 1959-08-17"
                    nullable: true
                  originalDate:
                    type: string
                    description: "As exact as its tag: 1959, 1959-08 or 1959-08-17"
                    nullable: true
                  labels:
                    type: array
                    items:
                      type: string
                  catalogNumbers:
                    type: array
                    items:
                      type: string
                  discSubtitles:
                    type: array
                    items:
                      type: object
                      required:
                        - number
                        - subtitle
                      properties:
                        number:
                          type: integer
                        subtitle:
                          type: string
                      additionalProperties: false
                  composers:
                    type: array
                    items:
                      type: string
                  conductors:
                    type: array
                    items:
                      type: string
                  performers:
                    type: array
                    items:
                      type: object
                      required:
                        - name
                        - role
                      properties:
                        name:
                          type: string
                        role:
                          type: string
                          nullable: true
                      additionalProperties: false
                  moreByArtist:
                    type: array
                    items:
                      $ref: "#/components/schemas/Album"
                    description: The newest other releases of its first artist
                  tracks:
                    type: array
                    items:
                      type: object
                      required:
                        - id
                        - title
                        - artistId
                        - artistName
                        - albumId
                        - albumTitle
                        - albumArtistId
                        - albumArtistName
                        - credits
                        - artworkUrl
                        - discNumber
                        - trackNumber
                        - albumPosition
                        - work
                        - movementNumber
                        - year
                        - originalYear
                        - genres
                        - durationMs
                        - container
                        - codec
                        - lossless
                        - sampleRate
                        - sizeBytes
                        - isExcerpt
                        - isJoined
                        - trackGain
                        - albumGain
                        - trackPeakDb
                        - albumPeakDb
                        - bpm
                        - bpmConfidence
                        - introEndMs
                        - outroStartMs
                        - introBeatMs
                        - outroBeatMs
                        - soundAtStart
                        - soundAtEnd
                        - hasLyrics
                        - spoken
                        - addedAt
                        - liked
                        - rating
                        - resumeMs
                        - likedAt
                        - playCount
                        - lastPlayedAt
                        - composers
                        - movement
                        - bitRate
                        - bitDepth
                      properties:
                        id:
                          type: string
                        title:
                          type: string
                        artistId:
                          type: string
                        artistName:
                          type: string
                        albumId:
                          type: string
                        albumTitle:
                          type: string
                        albumArtistId:
                          type: string
                        albumArtistName:
                          type: string
                        credits:
                          type: array
                          items:
                            type: object
                            required:
                              - id
                              - name
                            properties:
                              id:
                                type: string
                              name:
                                type: string
                            additionalProperties: false
                          description: Every artist of the track and of its album, where there are several
                          nullable: true
                        artworkUrl:
                          type: string
                          nullable: true
                        discNumber:
                          type: integer
                          nullable: true
                        trackNumber:
                          type: integer
                          nullable: true
                        albumPosition:
                          type: integer
                        work:
                          type: string
                          nullable: true
                        movementNumber:
                          type: integer
                          nullable: true
                        year:
                          type: integer
                          nullable: true
                        originalYear:
                          type: integer
                          nullable: true
                        genres:
                          type: array
                          items:
                            type: string
                        durationMs:
                          type: integer
                        container:
                          type: string
                        codec:
                          type: string
                        lossless:
                          type: boolean
                        sampleRate:
                          type: integer
                          nullable: true
                        sizeBytes:
                          type: integer
                        isExcerpt:
                          type: boolean
                          description: A cue sheet cuts it from a longer file, of which `sizeBytes` is its
                            share
                        isJoined:
                          type: boolean
                          description: Its file is several recordings end to end, so ask for it in a
                            `format`
                        trackGain:
                          type: number
                          nullable: true
                        albumGain:
                          type: number
                          nullable: true
                        trackPeakDb:
                          type: number
                          nullable: true
                        albumPeakDb:
                          type: number
                          nullable: true
                        bpm:
                          type: number
                          nullable: true
                        bpmConfidence:
                          type: number
                          nullable: true
                        introEndMs:
                          type: integer
                          nullable: true
                        outroStartMs:
                          type: integer
                          nullable: true
                        introBeatMs:
                          type: integer
                          nullable: true
                        outroBeatMs:
                          type: integer
                          nullable: true
                        soundAtStart:
                          type: boolean
                          nullable: true
                        soundAtEnd:
                          type: boolean
                          nullable: true
                        hasLyrics:
                          type: boolean
                        spoken:
                          type: boolean
                        addedAt:
                          type: string
                          format: date-time
                        liked:
                          type: boolean
                        rating:
                          type: integer
                          description: 20 for each star. An imported one may have half stars
                          nullable: true
                        resumeMs:
                          type: integer
                          minimum: 0
                          maximum: 2147483647
                          description: Where it was left
                          nullable: true
                        likedAt:
                          type: string
                          format: date-time
                          nullable: true
                        playCount:
                          type: integer
                        lastPlayedAt:
                          type: string
                          format: date-time
                          nullable: true
                        composers:
                          type: array
                          items:
                            type: string
                        movement:
                          type: string
                          nullable: true
                        bitRate:
                          type: integer
                          description: In kbit/s
                          nullable: true
                        bitDepth:
                          type: integer
                          nullable: true
                      additionalProperties: false
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/artists/{id}:
    get:
      summary: Get an artist with their albums
      tags:
        - artists
      parameters:
        - schema:
            type: string
            pattern: ^[1-9][0-9]{0,17}$
          in: path
          name: id
          required: true
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - id
                  - name
                  - trackCount
                  - artworkUrl
                  - liked
                  - likedAt
                  - sortName
                  - musicBrainzId
                  - biography
                  - hasPicture
                  - genres
                  - playCount
                  - albums
                properties:
                  id:
                    type: string
                  name:
                    type: string
                  trackCount:
                    type: integer
                  artworkUrl:
                    type: string
                    nullable: true
                  liked:
                    type: boolean
                  likedAt:
                    type: string
                    format: date-time
                    nullable: true
                  sortName:
                    type: string
                    nullable: true
                  musicBrainzId:
                    type: string
                    nullable: true
                  biography:
                    type: string
                    nullable: true
                  hasPicture:
                    type: boolean
                    description: False where `artworkUrl` is one of their covers
                  genres:
                    type: array
                    items:
                      type: string
                    description: The commonest first
                  playCount:
                    type: integer
                  albums:
                    type: array
                    items:
                      type: object
                      required:
                        - id
                        - title
                        - artistId
                        - artistName
                        - year
                        - originalYear
                        - releaseType
                        - edition
                        - addedAt
                        - artworkUrl
                        - liked
                        - likedAt
                        - rating
                        - own
                      properties:
                        id:
                          type: string
                        title:
                          type: string
                        artistId:
                          type: string
                        artistName:
                          type: string
                        year:
                          type: integer
                          nullable: true
                        originalYear:
                          type: integer
                          nullable: true
                        releaseType:
                          type: string
                          enum:
                            - album
                            - ep
                            - single
                            - live
                            - compilation
                            - soundtrack
                            - remix
                            - other
                        edition:
                          type: string
                          nullable: true
                        addedAt:
                          type: string
                          format: date-time
                        artworkUrl:
                          type: string
                          nullable: true
                        liked:
                          type: boolean
                        likedAt:
                          type: string
                          format: date-time
                          nullable: true
                        rating:
                          type: integer
                          description: 20 for each star. An imported one may have half stars
                          nullable: true
                        own:
                          type: boolean
                          description: False where they only appear on it
                      additionalProperties: false
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/artists/{id}/successors:
    get:
      summary: Find the artists that one was split into or renamed to
      tags:
        - artists
      parameters:
        - schema:
            type: string
            pattern: ^[1-9][0-9]{0,17}$
          in: path
          name: id
          required: true
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - artists
                properties:
                  artists:
                    type: array
                    items:
                      $ref: "#/components/schemas/Artist"
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/tracks/{id}/outline:
    get:
      summary: A track’s loudness over time, for a waveform
      tags:
        - tracks
      parameters:
        - schema:
            type: string
            pattern: ^[1-9][0-9]{0,17}$
          in: path
          name: id
          required: true
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - levels
                properties:
                  levels:
                    type: array
                    items:
                      type: integer
                    description: The level in each of 160 equal parts, from 0 for silence to 255 for
                      the loudest. Empty until analysed
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/tracks/{id}/lyrics:
    get:
      summary: A track’s lyrics, with times where it has them
      tags:
        - tracks
      parameters:
        - schema:
            type: string
            pattern: ^[1-9][0-9]{0,17}$
          in: path
          name: id
          required: true
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - lines
                properties:
                  lines:
                    type: array
                    items:
                      type: object
                      required:
                        - timeMs
                        - text
                      properties:
                        timeMs:
                          type: integer
                          nullable: true
                        text:
                          type: string
                      additionalProperties: false
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/search:
    get:
      summary: Find music and playlists by any of their names, best first
      tags:
        - search
      parameters:
        - schema:
            type: string
            maxLength: 200
          in: query
          name: q
          required: true
        - schema:
            type: integer
            minimum: 1
            maximum: 200
            default: 30
          in: query
          name: limit
          required: false
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - tracks
                  - albums
                  - artists
                  - composers
                  - works
                  - labels
                  - genres
                  - playlists
                  - corrected
                properties:
                  tracks:
                    type: array
                    items:
                      $ref: "#/components/schemas/Track"
                  albums:
                    type: array
                    items:
                      $ref: "#/components/schemas/Album"
                  artists:
                    type: array
                    items:
                      $ref: "#/components/schemas/Artist"
                  composers:
                    type: array
                    items:
                      type: object
                      required:
                        - name
                        - trackCount
                      properties:
                        name:
                          type: string
                        trackCount:
                          type: integer
                      additionalProperties: false
                  works:
                    type: array
                    items:
                      type: object
                      required:
                        - name
                        - trackCount
                        - composer
                      properties:
                        name:
                          type: string
                        trackCount:
                          type: integer
                        composer:
                          type: string
                          nullable: true
                      additionalProperties: false
                  labels:
                    type: array
                    items:
                      type: object
                      required:
                        - name
                        - trackCount
                      properties:
                        name:
                          type: string
                        trackCount:
                          type: integer
                      additionalProperties: false
                  genres:
                    type: array
                    items:
                      type: object
                      required:
                        - name
                        - trackCount
                      properties:
                        name:
                          type: string
                        trackCount:
                          type: integer
                      additionalProperties: false
                  playlists:
                    type: array
                    items:
                      type: object
                      required:
                        - id
                        - name
                        - ownerName
                      properties:
                        id:
                          type: string
                        name:
                          type: string
                        ownerName:
                          type: string
                      additionalProperties: false
                  corrected:
                    type: boolean
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/artwork/{id}:
    get:
      summary: Get a cover as JPEG, at the next served size up
      tags:
        - artwork
      description: Also for a party's visitors.
      parameters:
        - schema:
            type: integer
            minimum: 1
            default: 1024
          in: query
          name: size
          required: false
        - schema:
            type: string
            maxLength: 200
          in: query
          name: v
          required: false
        - schema:
            type: string
            pattern: ^[1-9][0-9]{0,17}$
          in: path
          name: id
          required: true
      security:
        - token: []
        - mediaKey: []
      responses:
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/artwork/{id}/colour:
    get:
      summary: "Get the main colour of a cover, as #rrggbb"
      tags:
        - artwork
      description: Also for a party's visitors.
      parameters:
        - schema:
            type: string
            maxLength: 200
          in: query
          name: v
          required: false
        - schema:
            type: string
            pattern: ^[1-9][0-9]{0,17}$
          in: path
          name: id
          required: true
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - colour
                properties:
                  colour:
                    type: string
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/tracks/{id}/stream:
    get: &a1
      summary: The sound of a track, whole or by byte range
      tags:
        - tracks
      parameters:
        - schema:
            type: string
            enum:
              - original
              - high
              - normal
            default: original
          in: query
          name: quality
          required: false
        - schema:
            type: string
            enum:
              - mp3
              - aac
              - alac
              - flac
          in: query
          name: format
          required: false
        - schema:
            type: string
            enum:
              - play
              - ahead
              - download
            default: play
          in: query
          name: purpose
          required: false
        - schema:
            type: string
            pattern: ^[1-9][0-9]{0,17}$
          in: path
          name: id
          required: true
      security:
        - token: []
        - mediaKey: []
      responses:
        2XX:
          description: Default Response
          content:
            application/json:
              schema:
                type: string
                format: binary
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
    head: *a1
  /api/tracks/{id}/segments/{fromSecond}-{toSecond}:
    get: &a2
      summary: Some seconds of a track, cut exactly, for the browser to mix
      tags:
        - tracks
      parameters:
        - schema:
            type: string
            enum:
              - original
              - high
              - normal
            default: original
          in: query
          name: quality
          required: false
        - schema:
            type: boolean
            default: true
          in: query
          name: packets
          required: false
        - schema:
            type: string
            enum:
              - mp3
          in: query
          name: format
          required: false
        - schema:
            type: string
            enum:
              - play
              - ahead
              - download
            default: play
          in: query
          name: purpose
          required: false
        - schema:
            type: string
            pattern: ^[1-9][0-9]{0,17}$
          in: path
          name: id
          required: true
        - schema:
            type: integer
            minimum: 0
            maximum: 1000000
          in: path
          name: fromSecond
          required: true
        - schema:
            type: integer
            minimum: 0
            maximum: 1000000
          in: path
          name: toSecond
          required: true
      security:
        - token: []
        - mediaKey: []
      responses:
        2XX:
          description: Default Response
          content:
            application/json:
              schema:
                type: string
                format: binary
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
    head: *a2
  /api/wave:
    post:
      summary: Start a wave, or prepare one ahead
      tags:
        - wave
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: []
              properties:
                mood:
                  type: string
                  enum:
                    - any
                    - calm
                    - upbeat
                    - melancholic
                    - energetic
                  default: any
                activity:
                  type: string
                  enum:
                    - any
                    - work
                    - road
                    - workout
                    - sleep
                    - party
                  default: any
                character:
                  type: string
                  enum:
                    - mixed
                    - familiar
                    - discover
                    - popular-in-library
                  default: mixed
                rules:
                  type: object
                  additionalProperties: true
                  description: What the wave never leaves, in the shape of an .nsp file
                  nullable: true
                seed:
                  type: object
                  required:
                    - kind
                  properties:
                    kind:
                      type: string
                      enum:
                        - track
                        - album
                        - artist
                        - queue
                    id:
                      type: string
                      pattern: ^[1-9][0-9]{0,17}$
                    trackIds:
                      type: array
                      items:
                        type: string
                        pattern: ^[1-9][0-9]{0,17}$
                      maxItems: 100
                  additionalProperties: false
                  anyOf:
                    - properties:
                        kind:
                          type: string
                          enum:
                            - track
                            - album
                            - artist
                      required:
                        - id
                    - properties:
                        kind:
                          type: string
                          enum:
                            - queue
                      required:
                        - trackIds
                  nullable: true
                prepared:
                  type: boolean
              additionalProperties: false
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - id
                  - tracks
                  - nextCursor
                  - widened
                properties:
                  id:
                    type: string
                  tracks:
                    type: array
                    items:
                      $ref: "#/components/schemas/Track"
                  nextCursor:
                    type: string
                  widened:
                    type: array
                    items:
                      type: array
                      items:
                        type: string
                        enum:
                          - mood
                          - activity
                          - character
                  seedKeptOut:
                    type: object
                    required: []
                    properties:
                      by:
                        type: object
                        required:
                          - id
                          - kind
                          - target
                          - name
                        properties:
                          id:
                            type: string
                          kind:
                            type: string
                            enum:
                              - track
                              - album
                              - artist
                              - genre
                          target:
                            type: string
                          name:
                            type: string
                        additionalProperties: false
                    additionalProperties: false
                    description: "Given if none of the seed may play: `by` which entry of the
                      keep-outs, unless by one star or by the settings"
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/wave/{id}/start:
    post:
      summary: Say that a prepared wave has begun to play
      tags:
        - wave
      parameters:
        - schema:
            type: string
            pattern: ^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$
          in: path
          name: id
          required: true
      responses:
        "204":
          description: Default Response
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/wave/{id}/next:
    get:
      summary: Get the next tracks of a wave, giving back any `dropped` ones
      tags:
        - wave
      parameters:
        - schema:
            type: string
            pattern: ^[1-9][0-9]{0,17}$
          in: query
          name: cursor
          required: false
        - schema:
            type: string
            pattern: ^\d{1,18}(,\d{1,18}){0,49}$
          in: query
          name: dropped
          required: false
        - schema:
            type: string
            pattern: ^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$
          in: path
          name: id
          required: true
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - tracks
                  - nextCursor
                  - widened
                properties:
                  tracks:
                    type: array
                    items:
                      $ref: "#/components/schemas/Track"
                  nextCursor:
                    type: string
                  widened:
                    type: array
                    items:
                      type: array
                      items:
                        type: string
                        enum:
                          - mood
                          - activity
                          - character
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/wave/fit:
    get:
      summary: Count the tracks that fit a mood, activity, character and rules
      tags:
        - wave
      parameters:
        - schema:
            type: string
            enum:
              - any
              - calm
              - upbeat
              - melancholic
              - energetic
            default: any
          in: query
          name: mood
          required: false
        - schema:
            type: string
            enum:
              - any
              - work
              - road
              - workout
              - sleep
              - party
            default: any
          in: query
          name: activity
          required: false
        - schema:
            type: string
            enum:
              - mixed
              - familiar
              - discover
              - popular-in-library
            default: mixed
          in: query
          name: character
          required: false
        - schema:
            type: string
          in: query
          name: rules
          required: false
          description: As JSON text
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - fitting
                  - allowed
                  - total
                  - analysed
                  - artworkUrls
                properties:
                  fitting:
                    type: integer
                  allowed:
                    type: integer
                    description: How many the wave can widen to
                  total:
                    type: integer
                  analysed:
                    type: integer
                  artworkUrls:
                    type: array
                    items:
                      type: string
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/wave/offline:
    get:
      summary: Choose tracks to download for the offline wave
      tags:
        - wave
      parameters:
        - schema:
            type: integer
            minimum: 50
            maximum: 500
            default: 50
          in: query
          name: size
          required: false
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      required:
                        - track
                        - score
                        - feel
                      properties:
                        track:
                          $ref: "#/components/schemas/Track"
                        score:
                          type: number
                        feel:
                          type: object
                          required:
                            - intensity
                            - cheer
                            - pulse
                            - bpm
                          properties:
                            intensity:
                              type: number
                              nullable: true
                            cheer:
                              type: number
                              nullable: true
                            pulse:
                              type: number
                              nullable: true
                            bpm:
                              type: number
                              nullable: true
                          additionalProperties: false
                      additionalProperties: false
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/wave/feels:
    post:
      summary: Get the feel of some tracks, to match them to a mood and an activity
        offline
      tags:
        - wave
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - trackIds
              properties:
                trackIds:
                  type: array
                  items:
                    type: string
                    pattern: ^[1-9][0-9]{0,17}$
                  maxItems: 2000
              additionalProperties: false
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      required:
                        - id
                        - feel
                      properties:
                        id:
                          type: string
                        feel:
                          type: object
                          required:
                            - intensity
                            - cheer
                            - pulse
                            - bpm
                          properties:
                            intensity:
                              type: number
                              nullable: true
                            cheer:
                              type: number
                              nullable: true
                            pulse:
                              type: number
                              nullable: true
                            bpm:
                              type: number
                              nullable: true
                          additionalProperties: false
                      additionalProperties: false
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/wave/saved:
    get:
      summary: List your saved waves, by name
      tags:
        - wave
      parameters:
        - schema:
            type: integer
            minimum: 1
            maximum: 1000
            default: 100
          in: query
          name: limit
          required: false
        - schema:
            type: string
            pattern: ^[0-9]{1,9}$
          in: query
          name: cursor
          required: false
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                  - total
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      required:
                        - id
                        - name
                        - settings
                        - updatedAt
                      properties:
                        id:
                          type: string
                        name:
                          type: string
                        settings:
                          type: object
                          required: []
                          properties:
                            mood:
                              type: string
                              enum:
                                - any
                                - calm
                                - upbeat
                                - melancholic
                                - energetic
                              default: any
                            activity:
                              type: string
                              enum:
                                - any
                                - work
                                - road
                                - workout
                                - sleep
                                - party
                              default: any
                            character:
                              type: string
                              enum:
                                - mixed
                                - familiar
                                - discover
                                - popular-in-library
                              default: mixed
                            rules:
                              type: object
                              additionalProperties: true
                              description: What the wave never leaves, in the shape of an .nsp file
                              nullable: true
                          additionalProperties: false
                        updatedAt:
                          type: string
                          format: date-time
                      additionalProperties: false
                  nextCursor:
                    type: string
                    nullable: true
                  total:
                    type: integer
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/wave/saved/{id}:
    put:
      summary: Save a wave under an id of your choosing, or change it
      tags:
        - wave
      description: Not for shared screens.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - name
                - settings
              properties:
                name:
                  type: string
                  maxLength: 1000
                settings:
                  type: object
                  required: []
                  properties:
                    mood:
                      type: string
                      enum:
                        - any
                        - calm
                        - upbeat
                        - melancholic
                        - energetic
                      default: any
                    activity:
                      type: string
                      enum:
                        - any
                        - work
                        - road
                        - workout
                        - sleep
                        - party
                      default: any
                    character:
                      type: string
                      enum:
                        - mixed
                        - familiar
                        - discover
                        - popular-in-library
                      default: mixed
                    rules:
                      type: object
                      additionalProperties: true
                      description: What the wave never leaves, in the shape of an .nsp file
                      nullable: true
                  additionalProperties: false
              additionalProperties: false
      parameters:
        - schema:
            type: string
            pattern: ^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$
          in: path
          name: id
          required: true
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - id
                  - name
                  - settings
                  - updatedAt
                properties:
                  id:
                    type: string
                  name:
                    type: string
                  settings:
                    type: object
                    required: []
                    properties:
                      mood:
                        type: string
                        enum:
                          - any
                          - calm
                          - upbeat
                          - melancholic
                          - energetic
                        default: any
                      activity:
                        type: string
                        enum:
                          - any
                          - work
                          - road
                          - workout
                          - sleep
                          - party
                        default: any
                      character:
                        type: string
                        enum:
                          - mixed
                          - familiar
                          - discover
                          - popular-in-library
                        default: mixed
                      rules:
                        type: object
                        additionalProperties: true
                        description: What the wave never leaves, in the shape of an .nsp file
                        nullable: true
                    additionalProperties: false
                  updatedAt:
                    type: string
                    format: date-time
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
    delete:
      summary: Delete a saved wave, if it is still there
      tags:
        - wave
      description: Not for shared screens.
      parameters:
        - schema:
            type: string
            pattern: ^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$
          in: path
          name: id
          required: true
      responses:
        "204":
          description: Default Response
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/wave/default-keep-outs:
    get:
      summary: "Count what a wave leaves out unless it is asked for: spoken word, and
        Christmas music out of season"
      tags:
        - wave
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      required:
                        - kind
                        - trackCount
                        - letIn
                        - inSeason
                      properties:
                        kind:
                          type: string
                          enum:
                            - spoken
                            - christmas
                        trackCount:
                          type: integer
                        letIn:
                          type: boolean
                        inSeason:
                          type: boolean
                      additionalProperties: false
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/wave/default-keep-outs/{kind}:
    put:
      summary: Let spoken word or Christmas music into all your waves, or stop doing so
      tags:
        - wave
      description: Not for shared screens.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - letIn
              properties:
                letIn:
                  type: boolean
              additionalProperties: false
      parameters:
        - schema:
            type: string
            enum:
              - spoken
              - christmas
          in: path
          name: kind
          required: true
      responses:
        "204":
          description: Default Response
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/wave/within:
    post:
      summary: Find which of some tracks lie within the rules of a wave, to keep to
        them offline
      tags:
        - wave
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - rules
                - trackIds
              properties:
                rules:
                  type: object
                  additionalProperties: true
                  description: What the wave never leaves, in the shape of an .nsp file
                trackIds:
                  type: array
                  items:
                    type: string
                    pattern: ^[1-9][0-9]{0,17}$
                  maxItems: 20000
              additionalProperties: false
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - trackIds
                  - asksFor
                properties:
                  trackIds:
                    type: array
                    items:
                      type: string
                  asksFor:
                    type: array
                    items:
                      type: string
                      enum:
                        - spoken
                        - christmas
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/wave/keep-outs:
    get:
      summary: List what you keep out of your wave, newest first
      tags:
        - wave
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                  - total
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      required:
                        - id
                        - kind
                        - target
                        - name
                        - detail
                      properties:
                        id:
                          type: string
                        kind:
                          type: string
                          enum:
                            - track
                            - album
                            - artist
                            - genre
                        target:
                          type: string
                          description: An id, or the key that all spellings of a genre share
                        name:
                          type: string
                        detail:
                          type: string
                          nullable: true
                      additionalProperties: false
                  nextCursor:
                    type: string
                    nullable: true
                  total:
                    type: integer
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
    post:
      summary: Keep a track, album or artist (by id) or a genre (by name) out of your
        wave
      tags:
        - wave
      description: Not for shared screens.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - kind
                - target
              properties:
                kind:
                  type: string
                  enum:
                    - track
                    - album
                    - artist
                    - genre
                target:
                  type: string
                  maxLength: 200
              additionalProperties: false
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - id
                  - kind
                  - target
                  - name
                  - detail
                properties:
                  id:
                    type: string
                  kind:
                    type: string
                    enum:
                      - track
                      - album
                      - artist
                      - genre
                  target:
                    type: string
                    description: An id, or the key that all spellings of a genre share
                  name:
                    type: string
                  detail:
                    type: string
                    nullable: true
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/wave/keep-outs/{id}:
    delete:
      summary: Let something back into your wave
      tags:
        - wave
      description: Not for shared screens.
      parameters:
        - schema:
            type: string
            pattern: ^[1-9][0-9]{0,17}$
          in: path
          name: id
          required: true
      responses:
        "204":
          description: Default Response
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/artists/{id}/sound-alikes:
    get:
      summary: Find the artists who sound like one, nearest first
      tags:
        - artists
      parameters:
        - schema:
            type: string
            pattern: ^[1-9][0-9]{0,17}$
          in: path
          name: id
          required: true
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - artists
                properties:
                  artists:
                    type: array
                    items:
                      type: object
                      required:
                        - id
                        - name
                        - trackCount
                        - artworkUrl
                        - liked
                        - likedAt
                        - artworkUrls
                      properties:
                        id:
                          type: string
                        name:
                          type: string
                        trackCount:
                          type: integer
                        artworkUrl:
                          type: string
                          nullable: true
                        liked:
                          type: boolean
                        likedAt:
                          type: string
                          format: date-time
                          nullable: true
                        artworkUrls:
                          type: array
                          items:
                            type: string
                          description: Up to four of their covers, unless they have a picture
                      additionalProperties: false
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/tracks/{id}/pick:
    get:
      summary: Say why the wave picked a track
      tags:
        - tracks
      parameters:
        - schema:
            type: string
            maxLength: 100
          in: query
          name: waveId
          required: false
        - schema:
            type: string
            pattern: ^[1-9][0-9]{0,17}$
          in: path
          name: id
          required: true
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - trackId
                  - x
                  - y
                  - neighbors
                  - reasons
                  - details
                properties:
                  trackId:
                    type: string
                  x:
                    type: number
                  y:
                    type: number
                  neighbors:
                    type: array
                    items:
                      type: object
                      required:
                        - trackId
                        - x
                        - y
                        - track
                      properties:
                        trackId:
                          type: string
                        x:
                          type: number
                        y:
                          type: number
                        track:
                          $ref: "#/components/schemas/Track"
                      additionalProperties: false
                  reasons:
                    type: array
                    items:
                      type: string
                  details:
                    type: array
                    items:
                      type: object
                      required:
                        - kind
                      properties:
                        kind:
                          type: string
                          enum:
                            - seed
                            - nearSeed
                            - work
                            - drifting
                            - nearRecentLikes
                            - nearLikes
                            - nearFinishes
                            - afterSkips
                            - fits
                            - unheard
                            - liked
                            - likedAlbum
                            - likedArtist
                            - rated
                            - rested
                            - outdated
                            - finished
                            - popular
                            - album
                            - artist
                            - genre
                            - exploring
                            - notPicked
                            - widened
                            - unjudged
                        count:
                          type: number
                        name:
                          type: string
                        lastAt:
                          type: string
                          format: date-time
                        seedKind:
                          type: string
                        setting:
                          type: string
                        value:
                          type: string
                        basis:
                          type: string
                        feel:
                          type: object
                          required:
                            - intensity
                            - cheer
                            - pulse
                            - bpm
                          properties:
                            intensity:
                              type: number
                              nullable: true
                            cheer:
                              type: number
                              nullable: true
                            pulse:
                              type: number
                              nullable: true
                            bpm:
                              type: number
                              nullable: true
                          additionalProperties: false
                      additionalProperties: false
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/taste-map:
    get:
      summary: Get the dots and named regions of your library
      tags:
        - taste-map
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - dots
                  - regions
                  - total
                properties:
                  dots:
                    type: array
                    items:
                      type: object
                      required:
                        - trackId
                        - x
                        - y
                      properties:
                        trackId:
                          type: string
                        x:
                          type: number
                        y:
                          type: number
                      additionalProperties: false
                  regions:
                    type: array
                    items:
                      type: object
                      required:
                        - key
                        - name
                        - x
                        - y
                        - radius
                      properties:
                        key:
                          type: string
                        name:
                          type: string
                          nullable: true
                        x:
                          type: number
                        y:
                          type: number
                        radius:
                          type: number
                      additionalProperties: false
                  total:
                    type: integer
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/wave/finish-rates:
    get:
      summary: Count your recent finishes and skips, in the wave and outside it
      tags:
        - wave
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - days
                  - wave
                  - elsewhere
                properties:
                  days:
                    type: integer
                  wave:
                    type: object
                    required:
                      - finishes
                      - skips
                    properties:
                      finishes:
                        type: integer
                      skips:
                        type: integer
                    additionalProperties: false
                  elsewhere:
                    type: object
                    required:
                      - finishes
                      - skips
                    properties:
                      finishes:
                        type: integer
                      skips:
                        type: integer
                    additionalProperties: false
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/events:
    post:
      summary: Record finishes, skips, likes, unlikes and other marks
      tags:
        - events
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - events
              properties:
                events:
                  type: array
                  items: {}
                  maxItems: 1000
              additionalProperties: false
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - accepted
                  - duplicates
                  - rejected
                properties:
                  accepted:
                    type: integer
                  duplicates:
                    type: integer
                  rejected:
                    type: integer
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
    get:
      summary: List your own events, newest first
      tags:
        - events
      description: Not for shared screens.
      parameters:
        - schema:
            type: integer
            minimum: 1
            maximum: 1000
            default: 100
          in: query
          name: limit
          required: false
        - schema:
            type: string
            pattern: ^[1-9][0-9]{0,17}$
          in: query
          name: cursor
          required: false
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                  - total
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      required:
                        - id
                        - trackId
                        - waveSessionId
                        - kind
                        - positionMs
                        - at
                        - teaches
                      properties:
                        id:
                          type: string
                        trackId:
                          type: string
                        waveSessionId:
                          type: string
                          nullable: true
                        kind:
                          type: string
                          enum:
                            - finish
                            - skip
                            - like
                            - unlike
                        positionMs:
                          type: integer
                        at:
                          type: string
                          format: date-time
                        teaches:
                          type: boolean
                      additionalProperties: false
                  nextCursor:
                    type: string
                    nullable: true
                  total:
                    type: integer
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/listening:
    get:
      summary: Add up your own listening between two dates
      tags:
        - listening
      description: Not for shared screens.
      parameters:
        - schema:
            type: string
            format: date
          in: query
          name: from
          required: false
        - schema:
            type: string
            format: date
          in: query
          name: to
          required: false
        - schema:
            type: string
            maxLength: 64
            default: UTC
          in: query
          name: timeZone
          required: false
        - schema:
            type: integer
            minimum: 1
            maximum: 1000
            default: 100
          in: query
          name: limit
          required: false
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - from
                  - to
                  - plays
                  - durationMs
                  - waveFinishes
                  - waveSkips
                  - waveLikes
                  - step
                  - steps
                  - playsByHour
                  - counts
                  - topTracks
                  - topAlbums
                  - topArtists
                  - newAlbums
                  - newArtists
                  - earlier
                  - firstDay
                  - undatedPlays
                properties:
                  from:
                    type: string
                    format: date
                  to:
                    type: string
                    format: date
                  plays:
                    type: integer
                  durationMs:
                    type: integer
                  waveFinishes:
                    type: integer
                  waveSkips:
                    type: integer
                  waveLikes:
                    type: integer
                  step:
                    type: string
                    enum:
                      - day
                      - week
                      - month
                      - year
                  steps:
                    type: array
                    items:
                      type: object
                      required:
                        - from
                        - to
                        - plays
                        - durationMs
                        - waveFinishes
                        - waveSkips
                      properties:
                        from:
                          type: string
                          format: date
                        to:
                          type: string
                          format: date
                        plays:
                          type: integer
                        durationMs:
                          type: integer
                        waveFinishes:
                          type: integer
                        waveSkips:
                          type: integer
                      additionalProperties: false
                  playsByHour:
                    type: array
                    items:
                      type: array
                      items:
                        type: integer
                  counts:
                    type: object
                    required:
                      - tracks
                      - albums
                      - artists
                      - newAlbums
                      - newArtists
                    properties:
                      tracks:
                        type: integer
                      albums:
                        type: integer
                      artists:
                        type: integer
                      newAlbums:
                        type: integer
                      newArtists:
                        type: integer
                    additionalProperties: false
                  topTracks:
                    type: array
                    items:
                      type: object
                      required:
                        - track
                        - plays
                        - durationMs
                      properties:
                        track:
                          $ref: "#/components/schemas/Track"
                        plays:
                          type: integer
                        durationMs:
                          type: integer
                      additionalProperties: false
                  topAlbums:
                    type: array
                    items:
                      type: object
                      required:
                        - album
                        - plays
                        - durationMs
                      properties:
                        album:
                          $ref: "#/components/schemas/Album"
                        plays:
                          type: integer
                        durationMs:
                          type: integer
                      additionalProperties: false
                  topArtists:
                    type: array
                    items:
                      type: object
                      required:
                        - artist
                        - plays
                        - durationMs
                      properties:
                        artist:
                          $ref: "#/components/schemas/Artist"
                        plays:
                          type: integer
                        durationMs:
                          type: integer
                      additionalProperties: false
                  newAlbums:
                    type: array
                    items:
                      type: object
                      required:
                        - album
                        - plays
                        - durationMs
                      properties:
                        album:
                          $ref: "#/components/schemas/Album"
                        plays:
                          type: integer
                        durationMs:
                          type: integer
                      additionalProperties: false
                  newArtists:
                    type: array
                    items:
                      type: object
                      required:
                        - artist
                        - plays
                        - durationMs
                      properties:
                        artist:
                          $ref: "#/components/schemas/Artist"
                        plays:
                          type: integer
                        durationMs:
                          type: integer
                      additionalProperties: false
                  earlier:
                    type: object
                    required:
                      - plays
                      - durationMs
                    properties:
                      plays:
                        type: integer
                      durationMs:
                        type: integer
                    additionalProperties: false
                    nullable: true
                  firstDay:
                    type: string
                    format: date
                    nullable: true
                  undatedPlays:
                    type: integer
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/history:
    get:
      summary: List your own plays with their times, newest first
      tags:
        - history
      description: Not for shared screens.
      parameters:
        - schema:
            type: string
            format: date
          in: query
          name: from
          required: false
        - schema:
            type: string
            format: date
          in: query
          name: to
          required: false
        - schema:
            type: string
            maxLength: 64
            default: UTC
          in: query
          name: timeZone
          required: false
        - schema:
            type: integer
            minimum: 1
            maximum: 1000
            default: 100
          in: query
          name: limit
          required: false
        - schema:
            type: integer
            minimum: 0
            maximum: 167
          in: query
          name: weekHour
          required: false
        - schema:
            type: integer
            minimum: 1
            maximum: 24
            default: 1
          in: query
          name: hours
          required: false
        - schema:
            type: boolean
            default: false
          in: query
          name: skips
          required: false
        - schema:
            type: boolean
            default: false
          in: query
          name: withTotal
          required: false
        - schema:
            type: string
            pattern: ^-?[0-9]{1,16}_[0-9]{1,18}$
          in: query
          name: cursor
          required: false
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - tracks
                  - nextCursor
                  - plays
                  - total
                properties:
                  tracks:
                    type: array
                    items:
                      type: object
                      required:
                        - id
                        - title
                        - artistId
                        - artistName
                        - albumId
                        - albumTitle
                        - albumArtistId
                        - albumArtistName
                        - credits
                        - artworkUrl
                        - discNumber
                        - trackNumber
                        - albumPosition
                        - work
                        - movementNumber
                        - year
                        - originalYear
                        - genres
                        - durationMs
                        - container
                        - codec
                        - lossless
                        - sampleRate
                        - sizeBytes
                        - isExcerpt
                        - isJoined
                        - trackGain
                        - albumGain
                        - trackPeakDb
                        - albumPeakDb
                        - bpm
                        - bpmConfidence
                        - introEndMs
                        - outroStartMs
                        - introBeatMs
                        - outroBeatMs
                        - soundAtStart
                        - soundAtEnd
                        - hasLyrics
                        - spoken
                        - addedAt
                        - liked
                        - rating
                        - resumeMs
                        - likedAt
                        - playCount
                        - lastPlayedAt
                        - entryId
                        - playedAt
                        - skipped
                      properties:
                        id:
                          type: string
                        title:
                          type: string
                        artistId:
                          type: string
                        artistName:
                          type: string
                        albumId:
                          type: string
                        albumTitle:
                          type: string
                        albumArtistId:
                          type: string
                        albumArtistName:
                          type: string
                        credits:
                          type: array
                          items:
                            type: object
                            required:
                              - id
                              - name
                            properties:
                              id:
                                type: string
                              name:
                                type: string
                            additionalProperties: false
                          description: Every artist of the track and of its album, where there are several
                          nullable: true
                        artworkUrl:
                          type: string
                          nullable: true
                        discNumber:
                          type: integer
                          nullable: true
                        trackNumber:
                          type: integer
                          nullable: true
                        albumPosition:
                          type: integer
                        work:
                          type: string
                          nullable: true
                        movementNumber:
                          type: integer
                          nullable: true
                        year:
                          type: integer
                          nullable: true
                        originalYear:
                          type: integer
                          nullable: true
                        genres:
                          type: array
                          items:
                            type: string
                        durationMs:
                          type: integer
                        container:
                          type: string
                        codec:
                          type: string
                        lossless:
                          type: boolean
                        sampleRate:
                          type: integer
                          nullable: true
                        sizeBytes:
                          type: integer
                        isExcerpt:
                          type: boolean
                          description: A cue sheet cuts it from a longer file, of which `sizeBytes` is its
                            share
                        isJoined:
                          type: boolean
                          description: Its file is several recordings end to end, so ask for it in a
                            `format`
                        trackGain:
                          type: number
                          nullable: true
                        albumGain:
                          type: number
                          nullable: true
                        trackPeakDb:
                          type: number
                          nullable: true
                        albumPeakDb:
                          type: number
                          nullable: true
                        bpm:
                          type: number
                          nullable: true
                        bpmConfidence:
                          type: number
                          nullable: true
                        introEndMs:
                          type: integer
                          nullable: true
                        outroStartMs:
                          type: integer
                          nullable: true
                        introBeatMs:
                          type: integer
                          nullable: true
                        outroBeatMs:
                          type: integer
                          nullable: true
                        soundAtStart:
                          type: boolean
                          nullable: true
                        soundAtEnd:
                          type: boolean
                          nullable: true
                        hasLyrics:
                          type: boolean
                        spoken:
                          type: boolean
                        addedAt:
                          type: string
                          format: date-time
                        liked:
                          type: boolean
                        rating:
                          type: integer
                          description: 20 for each star. An imported one may have half stars
                          nullable: true
                        resumeMs:
                          type: integer
                          minimum: 0
                          maximum: 2147483647
                          description: Where it was left
                          nullable: true
                        likedAt:
                          type: string
                          format: date-time
                          nullable: true
                        playCount:
                          type: integer
                        lastPlayedAt:
                          type: string
                          format: date-time
                          nullable: true
                        entryId:
                          type: string
                        playedAt:
                          type: string
                          format: date-time
                        skipped:
                          type: boolean
                      additionalProperties: false
                  nextCursor:
                    type: string
                    nullable: true
                  plays:
                    type: integer
                    nullable: true
                  total:
                    type: integer
                    nullable: true
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/tracks/{id}/rating:
    put:
      summary: Rate this track, or take its rating back with null
      tags:
        - tracks
      description: Not for shared screens.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - rating
              properties:
                rating:
                  type: integer
                  minimum: 20
                  maximum: 100
                  multipleOf: 20
                  description: 20 for each star
                  nullable: true
              additionalProperties: false
      parameters:
        - schema:
            type: string
            pattern: ^[1-9][0-9]{0,17}$
          in: path
          name: id
          required: true
      responses:
        "204":
          description: Default Response
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/albums/{id}/rating:
    put:
      summary: Rate this album, or take its rating back with null
      tags:
        - albums
      description: Not for shared screens.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - rating
              properties:
                rating:
                  type: integer
                  minimum: 20
                  maximum: 100
                  multipleOf: 20
                  description: 20 for each star
                  nullable: true
              additionalProperties: false
      parameters:
        - schema:
            type: string
            pattern: ^[1-9][0-9]{0,17}$
          in: path
          name: id
          required: true
      responses:
        "204":
          description: Default Response
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/artists/{id}/rating:
    put:
      summary: Rate this artist, or take its rating back with null
      tags:
        - artists
      description: Not for shared screens.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - rating
              properties:
                rating:
                  type: integer
                  minimum: 20
                  maximum: 100
                  multipleOf: 20
                  description: 20 for each star
                  nullable: true
              additionalProperties: false
      parameters:
        - schema:
            type: string
            pattern: ^[1-9][0-9]{0,17}$
          in: path
          name: id
          required: true
      responses:
        "204":
          description: Default Response
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/albums/{id}/like:
    put:
      summary: Like this album
      tags:
        - albums
      parameters:
        - schema:
            type: string
            pattern: ^[1-9][0-9]{0,17}$
          in: path
          name: id
          required: true
      responses:
        "204":
          description: Default Response
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
    delete:
      summary: Unlike this album
      tags:
        - albums
      parameters:
        - schema:
            type: string
            pattern: ^[1-9][0-9]{0,17}$
          in: path
          name: id
          required: true
      responses:
        "204":
          description: Default Response
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/artists/{id}/like:
    put:
      summary: Like this artist
      tags:
        - artists
      parameters:
        - schema:
            type: string
            pattern: ^[1-9][0-9]{0,17}$
          in: path
          name: id
          required: true
      responses:
        "204":
          description: Default Response
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
    delete:
      summary: Unlike this artist
      tags:
        - artists
      parameters:
        - schema:
            type: string
            pattern: ^[1-9][0-9]{0,17}$
          in: path
          name: id
          required: true
      responses:
        "204":
          description: Default Response
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/marks/recent:
    get:
      summary: Your last 1000 likes, ratings or resume places of each kind, on any
        device, with those taken back
      tags:
        - marks
      parameters:
        - schema:
            type: string
            enum:
              - liked
              - rating
              - resumeMs
            default: liked
          in: query
          name: field
          required: false
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - tracks
                  - albums
                  - artists
                properties:
                  tracks:
                    type: array
                    items:
                      type: object
                      required:
                        - id
                      properties:
                        id:
                          type: string
                        liked:
                          type: boolean
                        rating:
                          type: integer
                          minimum: 20
                          maximum: 100
                          multipleOf: 20
                          description: 20 for each star
                          nullable: true
                        resumeMs:
                          type: integer
                          minimum: 0
                          maximum: 2147483647
                          description: Where it was left
                          nullable: true
                      additionalProperties: false
                  albums:
                    type: array
                    items:
                      type: object
                      required:
                        - id
                      properties:
                        id:
                          type: string
                        liked:
                          type: boolean
                        rating:
                          type: integer
                          minimum: 20
                          maximum: 100
                          multipleOf: 20
                          description: 20 for each star
                          nullable: true
                        resumeMs:
                          type: integer
                          minimum: 0
                          maximum: 2147483647
                          description: Where it was left
                          nullable: true
                      additionalProperties: false
                  artists:
                    type: array
                    items:
                      type: object
                      required:
                        - id
                      properties:
                        id:
                          type: string
                        liked:
                          type: boolean
                        rating:
                          type: integer
                          minimum: 20
                          maximum: 100
                          multipleOf: 20
                          description: 20 for each star
                          nullable: true
                        resumeMs:
                          type: integer
                          minimum: 0
                          maximum: 2147483647
                          description: Where it was left
                          nullable: true
                      additionalProperties: false
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/marks/moods:
    get:
      summary: The tracks that you said are not in a mood, with those taken back
      tags:
        - marks
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - corrections
                properties:
                  corrections:
                    type: array
                    items:
                      type: object
                      required:
                        - trackId
                        - mood
                        - isWrong
                      properties:
                        trackId:
                          type: string
                        mood:
                          type: string
                          enum:
                            - calm
                            - upbeat
                            - melancholic
                            - energetic
                        isWrong:
                          type: boolean
                      additionalProperties: false
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/playlists:
    get:
      summary: List your playlists, then those that other members share
      tags:
        - playlists
      parameters:
        - schema:
            type: integer
            minimum: 1
            maximum: 1000
            default: 100
          in: query
          name: limit
          required: false
        - schema:
            type: string
            pattern: ^[0-9]{1,9}$
          in: query
          name: cursor
          required: false
        - schema:
            type: boolean
          in: query
          name: trackIds
          required: false
          description: False leaves the track ids out
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                  - total
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/Playlist"
                  nextCursor:
                    type: string
                    nullable: true
                  total:
                    type: integer
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
    post:
      summary: Make a playlist
      tags:
        - playlists
      description: Not for shared screens.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - name
              properties:
                name:
                  type: string
                  maxLength: 1000
                trackIds:
                  type: array
                  items:
                    type: string
                    pattern: ^[1-9][0-9]{0,17}$
                  maxItems: 20000
                rules:
                  type: object
                  additionalProperties: true
                  description: In the shape of an .nsp file. With rules, `trackIds` are what fits
                    now
                shared:
                  type: boolean
              additionalProperties: false
      parameters:
        - schema:
            type: string
            minLength: 16
            maxLength: 200
          in: header
          name: idempotency-key
          required: false
          description: A random value that makes the request safe to send again
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Playlist"
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/playlists/{id}:
    get:
      summary: Get a playlist
      tags:
        - playlists
      parameters:
        - schema:
            type: boolean
          in: query
          name: trackIds
          required: false
          description: False leaves the track ids out
        - schema:
            type: string
            pattern: ^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$
          in: path
          name: id
          required: true
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Playlist"
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
    patch:
      summary: Change a playlist of your own; with `revision`, only if nobody has since
      tags:
        - playlists
      description: Not for shared screens.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: []
              properties:
                name:
                  type: string
                  maxLength: 1000
                trackIds:
                  type: array
                  items:
                    type: string
                    pattern: ^[1-9][0-9]{0,17}$
                  maxItems: 20000
                rules:
                  type: object
                  additionalProperties: true
                  description: In the shape of an .nsp file. With rules, `trackIds` are what fits
                    now
                shared:
                  type: boolean
                revision:
                  type: integer
              additionalProperties: false
      parameters:
        - schema:
            type: string
            pattern: ^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$
          in: path
          name: id
          required: true
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Playlist"
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
    delete:
      summary: Delete a playlist of your own
      tags:
        - playlists
      description: Not for shared screens.
      parameters:
        - schema:
            type: string
            pattern: ^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$
          in: path
          name: id
          required: true
      responses:
        "204":
          description: Default Response
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/playlists/{id}/copy:
    post:
      summary: Copy a playlist to a private one of your own
      tags:
        - playlists
      description: Not for shared screens.
      parameters:
        - schema:
            type: string
            pattern: ^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$
          in: path
          name: id
          required: true
        - schema:
            type: string
            minLength: 16
            maxLength: 200
          in: header
          name: idempotency-key
          required: false
          description: A random value that makes the request safe to send again
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Playlist"
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/playlists/{id}/m3u8:
    get:
      summary: Export a playlist as an .m3u8 file
      tags:
        - playlists
      parameters:
        - schema:
            type: string
            pattern: ^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$
          in: path
          name: id
          required: true
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: string
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/playlists/{id}/entries:
    get:
      summary: List a playlist's tracks, in order or shuffled by `seed`
      tags:
        - playlists
      parameters:
        - schema:
            type: integer
            minimum: 1
            maximum: 1000
            default: 100
          in: query
          name: limit
          required: false
        - schema:
            type: string
            pattern: ^[0-9]{1,9}$
          in: query
          name: cursor
          required: false
        - schema:
            type: integer
            minimum: 0
            maximum: 1000000000
            default: 0
          in: query
          name: offset
          required: false
        - schema:
            type: integer
            minimum: 0
            maximum: 2147483647
          in: query
          name: seed
          required: false
        - schema:
            type: string
            pattern: ^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$
          in: path
          name: id
          required: true
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                  - total
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      required:
                        - entryId
                        - id
                        - title
                        - artistId
                        - artistName
                        - albumId
                        - albumTitle
                        - albumArtistId
                        - albumArtistName
                        - credits
                        - artworkUrl
                        - discNumber
                        - trackNumber
                        - albumPosition
                        - work
                        - movementNumber
                        - year
                        - originalYear
                        - genres
                        - durationMs
                        - container
                        - codec
                        - lossless
                        - sampleRate
                        - sizeBytes
                        - isExcerpt
                        - isJoined
                        - trackGain
                        - albumGain
                        - trackPeakDb
                        - albumPeakDb
                        - bpm
                        - bpmConfidence
                        - introEndMs
                        - outroStartMs
                        - introBeatMs
                        - outroBeatMs
                        - soundAtStart
                        - soundAtEnd
                        - hasLyrics
                        - spoken
                        - addedAt
                        - liked
                        - rating
                        - resumeMs
                        - likedAt
                        - playCount
                        - lastPlayedAt
                      properties:
                        entryId:
                          type: string
                        id:
                          type: string
                        title:
                          type: string
                        artistId:
                          type: string
                        artistName:
                          type: string
                        albumId:
                          type: string
                        albumTitle:
                          type: string
                        albumArtistId:
                          type: string
                        albumArtistName:
                          type: string
                        credits:
                          type: array
                          items:
                            type: object
                            required:
                              - id
                              - name
                            properties:
                              id:
                                type: string
                              name:
                                type: string
                            additionalProperties: false
                          description: Every artist of the track and of its album, where there are several
                          nullable: true
                        artworkUrl:
                          type: string
                          nullable: true
                        discNumber:
                          type: integer
                          nullable: true
                        trackNumber:
                          type: integer
                          nullable: true
                        albumPosition:
                          type: integer
                        work:
                          type: string
                          nullable: true
                        movementNumber:
                          type: integer
                          nullable: true
                        year:
                          type: integer
                          nullable: true
                        originalYear:
                          type: integer
                          nullable: true
                        genres:
                          type: array
                          items:
                            type: string
                        durationMs:
                          type: integer
                        container:
                          type: string
                        codec:
                          type: string
                        lossless:
                          type: boolean
                        sampleRate:
                          type: integer
                          nullable: true
                        sizeBytes:
                          type: integer
                        isExcerpt:
                          type: boolean
                          description: A cue sheet cuts it from a longer file, of which `sizeBytes` is its
                            share
                        isJoined:
                          type: boolean
                          description: Its file is several recordings end to end, so ask for it in a
                            `format`
                        trackGain:
                          type: number
                          nullable: true
                        albumGain:
                          type: number
                          nullable: true
                        trackPeakDb:
                          type: number
                          nullable: true
                        albumPeakDb:
                          type: number
                          nullable: true
                        bpm:
                          type: number
                          nullable: true
                        bpmConfidence:
                          type: number
                          nullable: true
                        introEndMs:
                          type: integer
                          nullable: true
                        outroStartMs:
                          type: integer
                          nullable: true
                        introBeatMs:
                          type: integer
                          nullable: true
                        outroBeatMs:
                          type: integer
                          nullable: true
                        soundAtStart:
                          type: boolean
                          nullable: true
                        soundAtEnd:
                          type: boolean
                          nullable: true
                        hasLyrics:
                          type: boolean
                        spoken:
                          type: boolean
                        addedAt:
                          type: string
                          format: date-time
                        liked:
                          type: boolean
                        rating:
                          type: integer
                          description: 20 for each star. An imported one may have half stars
                          nullable: true
                        resumeMs:
                          type: integer
                          minimum: 0
                          maximum: 2147483647
                          description: Where it was left
                          nullable: true
                        likedAt:
                          type: string
                          format: date-time
                          nullable: true
                        playCount:
                          type: integer
                        lastPlayedAt:
                          type: string
                          format: date-time
                          nullable: true
                      additionalProperties: false
                  nextCursor:
                    type: string
                    nullable: true
                  total:
                    type: integer
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
    post:
      summary: Add tracks to a playlist, at its end or after an entry
      tags:
        - playlists
      description: Not for shared screens.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - trackIds
              properties:
                trackIds:
                  type: array
                  items:
                    type: string
                    pattern: ^[1-9][0-9]{0,17}$
                  maxItems: 20000
                afterEntryId:
                  type: string
                  pattern: ^[1-9][0-9]{0,17}$
                  nullable: true
                  description: Null means at the start
              additionalProperties: false
      parameters:
        - schema:
            type: string
            pattern: ^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$
          in: path
          name: id
          required: true
        - schema:
            type: string
            minLength: 16
            maxLength: 200
          in: header
          name: idempotency-key
          required: false
          description: A random value that makes the request safe to send again
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - revision
                properties:
                  revision:
                    type: integer
                  entryIds:
                    type: array
                    items:
                      type: string
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/playlists/{id}/entries/remove:
    post:
      summary: Remove many entries, and learn where each would go back
      tags:
        - playlists
      description: Not for shared screens.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - entryIds
              properties:
                entryIds:
                  type: array
                  items:
                    type: string
                    pattern: ^[1-9][0-9]{0,17}$
                  maxItems: 20000
              additionalProperties: false
      parameters:
        - schema:
            type: string
            pattern: ^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$
          in: path
          name: id
          required: true
        - schema:
            type: string
            minLength: 16
            maxLength: 200
          in: header
          name: idempotency-key
          required: false
          description: A random value that makes the request safe to send again
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - revision
                  - removed
                properties:
                  revision:
                    type: integer
                  removed:
                    type: array
                    items:
                      type: object
                      required:
                        - entryId
                        - trackId
                        - afterEntryId
                      properties:
                        entryId:
                          type: string
                        trackId:
                          type: string
                        afterEntryId:
                          type: string
                          pattern: ^[1-9][0-9]{0,17}$
                          nullable: true
                          description: Null means at the start
                      additionalProperties: false
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/playlists/{id}/entries/{entryId}:
    patch:
      summary: Move an entry
      tags:
        - playlists
      description: Not for shared screens.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - afterEntryId
              properties:
                afterEntryId:
                  type: string
                  pattern: ^[1-9][0-9]{0,17}$
                  nullable: true
                  description: Null means at the start
              additionalProperties: false
      parameters:
        - schema:
            type: string
            pattern: ^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$
          in: path
          name: id
          required: true
        - schema:
            type: string
            pattern: ^[1-9][0-9]{0,17}$
          in: path
          name: entryId
          required: true
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - revision
                properties:
                  revision:
                    type: integer
                  entryIds:
                    type: array
                    items:
                      type: string
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
    delete:
      summary: Remove an entry
      tags:
        - playlists
      description: Not for shared screens.
      parameters:
        - schema:
            type: string
            pattern: ^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$
          in: path
          name: id
          required: true
        - schema:
            type: string
            pattern: ^[1-9][0-9]{0,17}$
          in: path
          name: entryId
          required: true
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - revision
                properties:
                  revision:
                    type: integer
                  entryIds:
                    type: array
                    items:
                      type: string
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/playlists/preview:
    get:
      summary: See what a smart playlist with these rules would hold
      tags:
        - playlists
      parameters:
        - schema:
            type: string
          in: query
          name: rules
          required: true
          description: JSON in the shape of an .nsp file, such as
            {"all":[{"is":{"genre":"Jazz"}}]}
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - trackCount
                  - artistCount
                  - durationMs
                  - sizeBytes
                  - artworkUrls
                  - runningCounts
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/Track"
                  trackCount:
                    type: integer
                  artistCount:
                    type: integer
                  durationMs:
                    type: integer
                  sizeBytes:
                    type: integer
                  artworkUrls:
                    type: array
                    items:
                      type: string
                  runningCounts:
                    type: array
                    items:
                      type: integer
                    description: How many tracks fit the first rule, the first two, and so on
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/recent-queues:
    get:
      summary: List the albums, playlists and queues that you left unfinished
      tags:
        - recent-queues
      description: Not for shared screens.
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - recents
                properties:
                  recents:
                    type: array
                    items:
                      type: object
                      required:
                        - kind
                        - id
                        - at
                        - name
                        - artworkUrls
                        - deviceName
                        - trackId
                        - copy
                        - positionMs
                        - shuffle
                        - index
                        - total
                        - leftIn
                      properties:
                        kind:
                          type: string
                          enum:
                            - album
                            - playlist
                            - queue
                        id:
                          type: string
                        at:
                          type: string
                          format: date-time
                        name:
                          type: string
                          nullable: true
                        artworkUrls:
                          type: array
                          items:
                            type: string
                        deviceName:
                          type: string
                          nullable: true
                          description: Given if it was left on another device
                        trackId:
                          type: string
                        copy:
                          type: integer
                        positionMs:
                          type: integer
                        shuffle:
                          type: boolean
                        index:
                          type: integer
                        total:
                          type: integer
                        leftIn:
                          type: object
                          required:
                            - title
                            - durationMs
                          properties:
                            title:
                              type: string
                            durationMs:
                              type: integer
                          additionalProperties: false
                      additionalProperties: false
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
    post:
      summary: Say where you left one. The latest `at` holds
      tags:
        - recent-queues
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - kind
                - id
                - at
                - place
              properties:
                kind:
                  type: string
                  enum:
                    - album
                    - playlist
                    - queue
                id:
                  type: string
                at:
                  type: string
                  format: date-time
                place:
                  type: object
                  required:
                    - trackId
                    - positionMs
                  properties:
                    trackId:
                      type: string
                      pattern: ^[1-9][0-9]{0,17}$
                    positionMs:
                      type: integer
                      minimum: 0
                      maximum: 2147483647
                    copy:
                      type: integer
                      minimum: 0
                      maximum: 20000
                      default: 0
                      description: How often the same track comes earlier in the list
                    shuffle:
                      type: boolean
                      default: false
                    trackIds:
                      type: array
                      items:
                        type: string
                        pattern: ^[1-9][0-9]{0,17}$
                      maxItems: 1000
                  additionalProperties: false
                  description: A queue needs its `trackIds`. Null takes it off the list
                  nullable: true
              additionalProperties: false
              anyOf:
                - properties:
                    kind:
                      type: string
                      enum:
                        - album
                    id:
                      type: string
                      pattern: ^[1-9][0-9]{0,17}$
                - properties:
                    kind:
                      type: string
                      enum:
                        - playlist
                        - queue
                    id:
                      type: string
                      pattern: ^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$
      responses:
        "204":
          description: Default Response
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/recent-queues/{id}/tracks:
    get:
      summary: Get the tracks of a recent queue that was built by hand
      tags:
        - recent-queues
      description: Not for shared screens.
      parameters:
        - schema:
            type: string
            pattern: ^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$
          in: path
          name: id
          required: true
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - tracks
                properties:
                  tracks:
                    type: array
                    items:
                      $ref: "#/components/schemas/Track"
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/suggestions:
    get:
      summary: Get today's mixes and forgotten favourites
      tags:
        - suggestions
      description: Not for shared screens.
      parameters:
        - schema:
            type: string
            maxLength: 64
            default: UTC
          in: query
          name: timeZone
          required: false
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - mixes
                  - forgotten
                properties:
                  mixes:
                    type: array
                    items:
                      type: object
                      required:
                        - kind
                        - id
                        - name
                        - artistNames
                        - artworkUrls
                      properties:
                        kind:
                          type: string
                          enum:
                            - genre
                            - artist
                        id:
                          type: string
                          description: The genre for a wave's rules, or the artist for its seed
                        name:
                          type: string
                        artistNames:
                          type: array
                          items:
                            type: string
                        artworkUrls:
                          type: array
                          items:
                            type: string
                      additionalProperties: false
                  forgotten:
                    type: array
                    items:
                      type: object
                      required:
                        - id
                        - title
                        - artistId
                        - artistName
                        - year
                        - originalYear
                        - releaseType
                        - edition
                        - addedAt
                        - artworkUrl
                        - liked
                        - likedAt
                        - rating
                      properties:
                        id:
                          type: string
                        title:
                          type: string
                        artistId:
                          type: string
                        artistName:
                          type: string
                        year:
                          type: integer
                          nullable: true
                        originalYear:
                          type: integer
                          nullable: true
                        releaseType:
                          type: string
                          enum:
                            - album
                            - ep
                            - single
                            - live
                            - compilation
                            - soundtrack
                            - remix
                            - other
                        edition:
                          type: string
                          nullable: true
                        addedAt:
                          type: string
                          format: date-time
                        artworkUrl:
                          type: string
                          nullable: true
                        liked:
                          type: boolean
                        likedAt:
                          type: string
                          format: date-time
                          nullable: true
                        rating:
                          type: integer
                          description: 20 for each star. An imported one may have half stars
                          nullable: true
                        lastPlayedAt:
                          type: string
                          format: date-time
                      additionalProperties: false
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/imports:
    post:
      summary: Upload an export or its ZIP, as application/octet-stream, to preview it
      tags:
        - imports
      description: Not for guests or shared screens.
      parameters:
        - schema:
            type: string
            maxLength: 255
            default: Upload
          in: query
          name: name
          required: false
        - schema:
            type: string
            enum:
              - playlists
              - likes
          in: query
          name: as
          required: false
          description: What playlist files become
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - id
                  - name
                  - source
                  - state
                  - undoing
                  - progress
                  - matched
                  - unsure
                  - missing
                  - sameLength
                  - totals
                  - kinds
                  - notes
                  - problem
                  - message
                  - values
                  - createdAt
                  - appliedAt
                properties:
                  id:
                    type: string
                  name:
                    type: string
                  source:
                    type: string
                    nullable: true
                  state:
                    type: string
                    enum:
                      - reading
                      - ready
                      - applying
                      - applied
                      - undone
                      - failed
                  undoing:
                    type: boolean
                    description: While it is being undone, `state` is applying
                  progress:
                    type: number
                    description: From 0 to 1, while reading or applying
                  matched:
                    type: integer
                  unsure:
                    type: integer
                  missing:
                    type: integer
                  sameLength:
                    type: integer
                    description: Unsure tracks as long as their closest one
                  totals:
                    type: object
                    required:
                      - plays
                      - likes
                      - ratings
                      - playlists
                    properties:
                      plays:
                        type: integer
                      likes:
                        type: integer
                      ratings:
                        type: integer
                      playlists:
                        type: integer
                    additionalProperties: false
                    description: What the matched tracks bring, and once it is applied the agreed
                      ones too
                  kinds:
                    type: array
                    items:
                      type: string
                      enum:
                        - plays
                        - likes
                        - ratings
                        - playlists
                    description: Those that were applied
                  notes:
                    type: array
                    items:
                      type: object
                      required:
                        - code
                      properties:
                        code:
                          type: string
                        name:
                          type: string
                        count:
                          type: integer
                      additionalProperties: false
                  problem:
                    type: string
                    nullable: true
                    description: Why reading, applying or undoing failed
                  message:
                    type: string
                    nullable: true
                  values:
                    type: object
                    additionalProperties: true
                    description: What the sentence names, to word it in another language
                    nullable: true
                  createdAt:
                    type: string
                    format: date-time
                  appliedAt:
                    type: string
                    format: date-time
                    nullable: true
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
    get:
      summary: List your imports, newest first
      tags:
        - imports
      description: Not for guests or shared screens.
      parameters:
        - schema:
            type: integer
            minimum: 1
            maximum: 1000
            default: 100
          in: query
          name: limit
          required: false
        - schema:
            type: string
            pattern: ^[0-9]{1,9}$
          in: query
          name: cursor
          required: false
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                  - total
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      required:
                        - id
                        - name
                        - source
                        - state
                        - undoing
                        - progress
                        - matched
                        - unsure
                        - missing
                        - sameLength
                        - totals
                        - kinds
                        - notes
                        - problem
                        - message
                        - values
                        - createdAt
                        - appliedAt
                      properties:
                        id:
                          type: string
                        name:
                          type: string
                        source:
                          type: string
                          nullable: true
                        state:
                          type: string
                          enum:
                            - reading
                            - ready
                            - applying
                            - applied
                            - undone
                            - failed
                        undoing:
                          type: boolean
                          description: While it is being undone, `state` is applying
                        progress:
                          type: number
                          description: From 0 to 1, while reading or applying
                        matched:
                          type: integer
                        unsure:
                          type: integer
                        missing:
                          type: integer
                        sameLength:
                          type: integer
                          description: Unsure tracks as long as their closest one
                        totals:
                          type: object
                          required:
                            - plays
                            - likes
                            - ratings
                            - playlists
                          properties:
                            plays:
                              type: integer
                            likes:
                              type: integer
                            ratings:
                              type: integer
                            playlists:
                              type: integer
                          additionalProperties: false
                          description: What the matched tracks bring, and once it is applied the agreed
                            ones too
                        kinds:
                          type: array
                          items:
                            type: string
                            enum:
                              - plays
                              - likes
                              - ratings
                              - playlists
                          description: Those that were applied
                        notes:
                          type: array
                          items:
                            type: object
                            required:
                              - code
                            properties:
                              code:
                                type: string
                              name:
                                type: string
                              count:
                                type: integer
                            additionalProperties: false
                        problem:
                          type: string
                          nullable: true
                          description: Why reading, applying or undoing failed
                        message:
                          type: string
                          nullable: true
                        values:
                          type: object
                          additionalProperties: true
                          description: What the sentence names, to word it in another language
                          nullable: true
                        createdAt:
                          type: string
                          format: date-time
                        appliedAt:
                          type: string
                          format: date-time
                          nullable: true
                      additionalProperties: false
                  nextCursor:
                    type: string
                    nullable: true
                  total:
                    type: integer
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/imports/{id}:
    get:
      summary: Get an import's state and counts
      tags:
        - imports
      description: Not for guests or shared screens.
      parameters:
        - schema:
            type: string
            pattern: ^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$
          in: path
          name: id
          required: true
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - id
                  - name
                  - source
                  - state
                  - undoing
                  - progress
                  - matched
                  - unsure
                  - missing
                  - sameLength
                  - totals
                  - kinds
                  - notes
                  - problem
                  - message
                  - values
                  - createdAt
                  - appliedAt
                properties:
                  id:
                    type: string
                  name:
                    type: string
                  source:
                    type: string
                    nullable: true
                  state:
                    type: string
                    enum:
                      - reading
                      - ready
                      - applying
                      - applied
                      - undone
                      - failed
                  undoing:
                    type: boolean
                    description: While it is being undone, `state` is applying
                  progress:
                    type: number
                    description: From 0 to 1, while reading or applying
                  matched:
                    type: integer
                  unsure:
                    type: integer
                  missing:
                    type: integer
                  sameLength:
                    type: integer
                    description: Unsure tracks as long as their closest one
                  totals:
                    type: object
                    required:
                      - plays
                      - likes
                      - ratings
                      - playlists
                    properties:
                      plays:
                        type: integer
                      likes:
                        type: integer
                      ratings:
                        type: integer
                      playlists:
                        type: integer
                    additionalProperties: false
                    description: What the matched tracks bring, and once it is applied the agreed
                      ones too
                  kinds:
                    type: array
                    items:
                      type: string
                      enum:
                        - plays
                        - likes
                        - ratings
                        - playlists
                    description: Those that were applied
                  notes:
                    type: array
                    items:
                      type: object
                      required:
                        - code
                      properties:
                        code:
                          type: string
                        name:
                          type: string
                        count:
                          type: integer
                      additionalProperties: false
                  problem:
                    type: string
                    nullable: true
                    description: Why reading, applying or undoing failed
                  message:
                    type: string
                    nullable: true
                  values:
                    type: object
                    additionalProperties: true
                    description: What the sentence names, to word it in another language
                    nullable: true
                  createdAt:
                    type: string
                    format: date-time
                  appliedAt:
                    type: string
                    format: date-time
                    nullable: true
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
    delete:
      summary: Cancel or forget an import that is not applied
      tags:
        - imports
      description: Not for guests or shared screens.
      parameters:
        - schema:
            type: string
            pattern: ^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$
          in: path
          name: id
          required: true
      responses:
        "204":
          description: Default Response
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/imports/{id}/tracks:
    get:
      summary: List an import's matched, unsure or missing tracks, most played first
      tags:
        - imports
      description: Not for guests or shared screens.
      parameters:
        - schema:
            type: string
            enum:
              - matched
              - unsure
              - missing
          in: query
          name: verdict
          required: true
        - schema:
            type: integer
            minimum: 1
            maximum: 1000
            default: 100
          in: query
          name: limit
          required: false
        - schema:
            type: string
            pattern: ^[0-9]{1,9}$
          in: query
          name: cursor
          required: false
        - schema:
            type: string
            pattern: ^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$
          in: path
          name: id
          required: true
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                  - total
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      required:
                        - id
                        - title
                        - artist
                        - album
                        - path
                        - durationMs
                        - plays
                        - liked
                        - rating
                        - track
                        - doubt
                        - sameLength
                        - taken
                      properties:
                        id:
                          type: string
                        title:
                          type: string
                          nullable: true
                        artist:
                          type: string
                          nullable: true
                        album:
                          type: string
                          nullable: true
                        path:
                          type: string
                          nullable: true
                        durationMs:
                          type: integer
                          nullable: true
                        plays:
                          type: integer
                        liked:
                          type: boolean
                        rating:
                          type: integer
                          nullable: true
                        track:
                          type: object
                          required:
                            - id
                            - title
                            - artistId
                            - artistName
                            - albumId
                            - albumTitle
                            - albumArtistId
                            - albumArtistName
                            - credits
                            - artworkUrl
                            - discNumber
                            - trackNumber
                            - albumPosition
                            - work
                            - movementNumber
                            - year
                            - originalYear
                            - genres
                            - durationMs
                            - container
                            - codec
                            - lossless
                            - sampleRate
                            - sizeBytes
                            - isExcerpt
                            - isJoined
                            - trackGain
                            - albumGain
                            - trackPeakDb
                            - albumPeakDb
                            - bpm
                            - bpmConfidence
                            - introEndMs
                            - outroStartMs
                            - introBeatMs
                            - outroBeatMs
                            - soundAtStart
                            - soundAtEnd
                            - hasLyrics
                            - spoken
                            - addedAt
                            - liked
                            - rating
                            - resumeMs
                            - likedAt
                            - playCount
                            - lastPlayedAt
                          properties:
                            id:
                              type: string
                            title:
                              type: string
                            artistId:
                              type: string
                            artistName:
                              type: string
                            albumId:
                              type: string
                            albumTitle:
                              type: string
                            albumArtistId:
                              type: string
                            albumArtistName:
                              type: string
                            credits:
                              type: array
                              items:
                                type: object
                                required:
                                  - id
                                  - name
                                properties:
                                  id:
                                    type: string
                                  name:
                                    type: string
                                additionalProperties: false
                              description: Every artist of the track and of its album, where there are several
                              nullable: true
                            artworkUrl:
                              type: string
                              nullable: true
                            discNumber:
                              type: integer
                              nullable: true
                            trackNumber:
                              type: integer
                              nullable: true
                            albumPosition:
                              type: integer
                            work:
                              type: string
                              nullable: true
                            movementNumber:
                              type: integer
                              nullable: true
                            year:
                              type: integer
                              nullable: true
                            originalYear:
                              type: integer
                              nullable: true
                            genres:
                              type: array
                              items:
                                type: string
                            durationMs:
                              type: integer
                            container:
                              type: string
                            codec:
                              type: string
                            lossless:
                              type: boolean
                            sampleRate:
                              type: integer
                              nullable: true
                            sizeBytes:
                              type: integer
                            isExcerpt:
                              type: boolean
                              description: A cue sheet cuts it from a longer file, of which `sizeBytes` is its
                                share
                            isJoined:
                              type: boolean
                              description: Its file is several recordings end to end, so ask for it in a
                                `format`
                            trackGain:
                              type: number
                              nullable: true
                            albumGain:
                              type: number
                              nullable: true
                            trackPeakDb:
                              type: number
                              nullable: true
                            albumPeakDb:
                              type: number
                              nullable: true
                            bpm:
                              type: number
                              nullable: true
                            bpmConfidence:
                              type: number
                              nullable: true
                            introEndMs:
                              type: integer
                              nullable: true
                            outroStartMs:
                              type: integer
                              nullable: true
                            introBeatMs:
                              type: integer
                              nullable: true
                            outroBeatMs:
                              type: integer
                              nullable: true
                            soundAtStart:
                              type: boolean
                              nullable: true
                            soundAtEnd:
                              type: boolean
                              nullable: true
                            hasLyrics:
                              type: boolean
                            spoken:
                              type: boolean
                            addedAt:
                              type: string
                              format: date-time
                            liked:
                              type: boolean
                            rating:
                              type: integer
                              description: 20 for each star. An imported one may have half stars
                              nullable: true
                            resumeMs:
                              type: integer
                              minimum: 0
                              maximum: 2147483647
                              description: Where it was left
                              nullable: true
                            likedAt:
                              type: string
                              format: date-time
                              nullable: true
                            playCount:
                              type: integer
                            lastPlayedAt:
                              type: string
                              format: date-time
                              nullable: true
                          additionalProperties: false
                          nullable: true
                          description: The match, or the closest track
                        doubt:
                          type: string
                          enum:
                            - artist
                            - title
                            - length
                            - album
                            - several
                            - null
                          nullable: true
                        sameLength:
                          type: boolean
                        taken:
                          type: boolean
                          description: Matched, or agreed to when it was applied
                      additionalProperties: false
                  nextCursor:
                    type: string
                    nullable: true
                  total:
                    type: integer
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/imports/{id}/missing.csv:
    get:
      summary: Save what an import did not find, for a spreadsheet
      tags:
        - imports
      description: Not for guests or shared screens.
      parameters:
        - schema:
            type: string
            pattern: ^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$
          in: path
          name: id
          required: true
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: string
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/imports/{id}/apply:
    post:
      summary: Bring in the matched tracks, and any unsure ones agreed to
      tags:
        - imports
      description: Not for guests or shared screens.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: []
              properties:
                agreed:
                  type: array
                  items:
                    type: string
                    pattern: ^[0-9]{1,9}$
                  default: []
                  description: Unsure items to take
                agreeSameLength:
                  type: boolean
                  default: false
                  description: Takes every unsure item of the same length, but those `declined`
                declined:
                  type: array
                  items:
                    type: string
                    pattern: ^[0-9]{1,9}$
                  default: []
                kinds:
                  type: array
                  items:
                    type: string
                    enum:
                      - plays
                      - likes
                      - ratings
                      - playlists
                  default:
                    - plays
                    - likes
                    - ratings
                    - playlists
              additionalProperties: false
      parameters:
        - schema:
            type: string
            pattern: ^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$
          in: path
          name: id
          required: true
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - id
                  - name
                  - source
                  - state
                  - undoing
                  - progress
                  - matched
                  - unsure
                  - missing
                  - sameLength
                  - totals
                  - kinds
                  - notes
                  - problem
                  - message
                  - values
                  - createdAt
                  - appliedAt
                properties:
                  id:
                    type: string
                  name:
                    type: string
                  source:
                    type: string
                    nullable: true
                  state:
                    type: string
                    enum:
                      - reading
                      - ready
                      - applying
                      - applied
                      - undone
                      - failed
                  undoing:
                    type: boolean
                    description: While it is being undone, `state` is applying
                  progress:
                    type: number
                    description: From 0 to 1, while reading or applying
                  matched:
                    type: integer
                  unsure:
                    type: integer
                  missing:
                    type: integer
                  sameLength:
                    type: integer
                    description: Unsure tracks as long as their closest one
                  totals:
                    type: object
                    required:
                      - plays
                      - likes
                      - ratings
                      - playlists
                    properties:
                      plays:
                        type: integer
                      likes:
                        type: integer
                      ratings:
                        type: integer
                      playlists:
                        type: integer
                    additionalProperties: false
                    description: What the matched tracks bring, and once it is applied the agreed
                      ones too
                  kinds:
                    type: array
                    items:
                      type: string
                      enum:
                        - plays
                        - likes
                        - ratings
                        - playlists
                    description: Those that were applied
                  notes:
                    type: array
                    items:
                      type: object
                      required:
                        - code
                      properties:
                        code:
                          type: string
                        name:
                          type: string
                        count:
                          type: integer
                      additionalProperties: false
                  problem:
                    type: string
                    nullable: true
                    description: Why reading, applying or undoing failed
                  message:
                    type: string
                    nullable: true
                  values:
                    type: object
                    additionalProperties: true
                    description: What the sentence names, to word it in another language
                    nullable: true
                  createdAt:
                    type: string
                    format: date-time
                  appliedAt:
                    type: string
                    format: date-time
                    nullable: true
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/imports/{id}/undo:
    post:
      summary: Take back what an import added
      tags:
        - imports
      description: Not for guests or shared screens.
      parameters:
        - schema:
            type: string
            pattern: ^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$
          in: path
          name: id
          required: true
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - id
                  - name
                  - source
                  - state
                  - undoing
                  - progress
                  - matched
                  - unsure
                  - missing
                  - sameLength
                  - totals
                  - kinds
                  - notes
                  - problem
                  - message
                  - values
                  - createdAt
                  - appliedAt
                properties:
                  id:
                    type: string
                  name:
                    type: string
                  source:
                    type: string
                    nullable: true
                  state:
                    type: string
                    enum:
                      - reading
                      - ready
                      - applying
                      - applied
                      - undone
                      - failed
                  undoing:
                    type: boolean
                    description: While it is being undone, `state` is applying
                  progress:
                    type: number
                    description: From 0 to 1, while reading or applying
                  matched:
                    type: integer
                  unsure:
                    type: integer
                  missing:
                    type: integer
                  sameLength:
                    type: integer
                    description: Unsure tracks as long as their closest one
                  totals:
                    type: object
                    required:
                      - plays
                      - likes
                      - ratings
                      - playlists
                    properties:
                      plays:
                        type: integer
                      likes:
                        type: integer
                      ratings:
                        type: integer
                      playlists:
                        type: integer
                    additionalProperties: false
                    description: What the matched tracks bring, and once it is applied the agreed
                      ones too
                  kinds:
                    type: array
                    items:
                      type: string
                      enum:
                        - plays
                        - likes
                        - ratings
                        - playlists
                    description: Those that were applied
                  notes:
                    type: array
                    items:
                      type: object
                      required:
                        - code
                      properties:
                        code:
                          type: string
                        name:
                          type: string
                        count:
                          type: integer
                      additionalProperties: false
                  problem:
                    type: string
                    nullable: true
                    description: Why reading, applying or undoing failed
                  message:
                    type: string
                    nullable: true
                  values:
                    type: object
                    additionalProperties: true
                    description: What the sentence names, to word it in another language
                    nullable: true
                  createdAt:
                    type: string
                    format: date-time
                  appliedAt:
                    type: string
                    format: date-time
                    nullable: true
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/imports/server:
    get:
      summary: Get the household's former server. Only owners see its address
      tags:
        - imports
      description: Not for guests or shared screens.
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - server
                properties:
                  server:
                    type: object
                    required:
                      - id
                      - kind
                    properties:
                      id:
                        type: string
                      kind:
                        type: string
                        enum:
                          - subsonic
                          - jellyfin
                          - plex
                      url:
                        type: string
                    additionalProperties: false
                    nullable: true
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
    put:
      summary: Name the Subsonic, Jellyfin or Plex server that members may import from
      tags:
        - imports
      description: Owners only.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - address
              properties:
                address:
                  type: string
                  maxLength: 1000
              additionalProperties: false
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - server
                properties:
                  server:
                    type: object
                    required:
                      - id
                      - kind
                    properties:
                      id:
                        type: string
                      kind:
                        type: string
                        enum:
                          - subsonic
                          - jellyfin
                          - plex
                      url:
                        type: string
                    additionalProperties: false
                    nullable: true
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
    delete:
      summary: Forget the former server
      tags:
        - imports
      description: Owners only.
      responses:
        "204":
          description: Default Response
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/imports/server/read:
    post:
      summary: Sign in to the former server, to preview your data there. For Plex the
        password is a token. Neither is kept
      tags:
        - imports
      description: Not for guests or shared screens.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - serverId
                - password
              properties:
                serverId:
                  type: string
                  pattern: ^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$
                password:
                  type: string
                  maxLength: 4000
                username:
                  type: string
                  maxLength: 1000
                  default: ""
              additionalProperties: false
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - id
                  - name
                  - source
                  - state
                  - undoing
                  - progress
                  - matched
                  - unsure
                  - missing
                  - sameLength
                  - totals
                  - kinds
                  - notes
                  - problem
                  - message
                  - values
                  - createdAt
                  - appliedAt
                properties:
                  id:
                    type: string
                  name:
                    type: string
                  source:
                    type: string
                    nullable: true
                  state:
                    type: string
                    enum:
                      - reading
                      - ready
                      - applying
                      - applied
                      - undone
                      - failed
                  undoing:
                    type: boolean
                    description: While it is being undone, `state` is applying
                  progress:
                    type: number
                    description: From 0 to 1, while reading or applying
                  matched:
                    type: integer
                  unsure:
                    type: integer
                  missing:
                    type: integer
                  sameLength:
                    type: integer
                    description: Unsure tracks as long as their closest one
                  totals:
                    type: object
                    required:
                      - plays
                      - likes
                      - ratings
                      - playlists
                    properties:
                      plays:
                        type: integer
                      likes:
                        type: integer
                      ratings:
                        type: integer
                      playlists:
                        type: integer
                    additionalProperties: false
                    description: What the matched tracks bring, and once it is applied the agreed
                      ones too
                  kinds:
                    type: array
                    items:
                      type: string
                      enum:
                        - plays
                        - likes
                        - ratings
                        - playlists
                    description: Those that were applied
                  notes:
                    type: array
                    items:
                      type: object
                      required:
                        - code
                      properties:
                        code:
                          type: string
                        name:
                          type: string
                        count:
                          type: integer
                      additionalProperties: false
                  problem:
                    type: string
                    nullable: true
                    description: Why reading, applying or undoing failed
                  message:
                    type: string
                    nullable: true
                  values:
                    type: object
                    additionalProperties: true
                    description: What the sentence names, to word it in another language
                    nullable: true
                  createdAt:
                    type: string
                    format: date-time
                  appliedAt:
                    type: string
                    format: date-time
                    nullable: true
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/imports/navidrome-users:
    get:
      summary: List the users of the Navidrome database that was uploaded last
      tags:
        - imports
      description: Owners only.
      parameters:
        - schema:
            type: integer
            minimum: 1
            maximum: 1000
            default: 100
          in: query
          name: limit
          required: false
        - schema:
            type: string
            pattern: ^[0-9]{1,9}$
          in: query
          name: cursor
          required: false
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                  - total
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      required:
                        - id
                        - name
                        - totals
                        - memberId
                      properties:
                        id:
                          type: string
                        name:
                          type: string
                        totals:
                          type: object
                          required:
                            - plays
                            - likes
                            - playlists
                          properties:
                            plays:
                              type: integer
                            likes:
                              type: integer
                            playlists:
                              type: integer
                          additionalProperties: false
                        memberId:
                          type: string
                          nullable: true
                      additionalProperties: false
                  nextCursor:
                    type: string
                    nullable: true
                  total:
                    type: integer
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
    delete:
      summary: Forget those users. Previews that were handed over stay
      tags:
        - imports
      description: Owners only.
      responses:
        "204":
          description: Default Response
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/imports/navidrome-users/{id}:
    put:
      summary: Hand a Navidrome user's data to a member, who gets its preview, or to
        nobody
      tags:
        - imports
      description: Owners only.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - memberId
              properties:
                memberId:
                  type: string
                  pattern: ^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$
                  nullable: true
              additionalProperties: false
      parameters:
        - schema:
            type: string
            pattern: ^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$
          in: path
          name: id
          required: true
      responses:
        "204":
          description: Default Response
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/imports/tags:
    get:
      summary: Count your tracks whose tags hold a rating or a play count
      tags:
        - imports
      description: Not for guests or shared screens.
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - tracks
                properties:
                  tracks:
                    type: integer
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/imports/tags/read:
    post:
      summary: Preview the ratings and play counts in tags as your own
      tags:
        - imports
      description: Not for guests or shared screens.
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - id
                  - name
                  - source
                  - state
                  - undoing
                  - progress
                  - matched
                  - unsure
                  - missing
                  - sameLength
                  - totals
                  - kinds
                  - notes
                  - problem
                  - message
                  - values
                  - createdAt
                  - appliedAt
                properties:
                  id:
                    type: string
                  name:
                    type: string
                  source:
                    type: string
                    nullable: true
                  state:
                    type: string
                    enum:
                      - reading
                      - ready
                      - applying
                      - applied
                      - undone
                      - failed
                  undoing:
                    type: boolean
                    description: While it is being undone, `state` is applying
                  progress:
                    type: number
                    description: From 0 to 1, while reading or applying
                  matched:
                    type: integer
                  unsure:
                    type: integer
                  missing:
                    type: integer
                  sameLength:
                    type: integer
                    description: Unsure tracks as long as their closest one
                  totals:
                    type: object
                    required:
                      - plays
                      - likes
                      - ratings
                      - playlists
                    properties:
                      plays:
                        type: integer
                      likes:
                        type: integer
                      ratings:
                        type: integer
                      playlists:
                        type: integer
                    additionalProperties: false
                    description: What the matched tracks bring, and once it is applied the agreed
                      ones too
                  kinds:
                    type: array
                    items:
                      type: string
                      enum:
                        - plays
                        - likes
                        - ratings
                        - playlists
                    description: Those that were applied
                  notes:
                    type: array
                    items:
                      type: object
                      required:
                        - code
                      properties:
                        code:
                          type: string
                        name:
                          type: string
                        count:
                          type: integer
                      additionalProperties: false
                  problem:
                    type: string
                    nullable: true
                    description: Why reading, applying or undoing failed
                  message:
                    type: string
                    nullable: true
                  values:
                    type: object
                    additionalProperties: true
                    description: What the sentence names, to word it in another language
                    nullable: true
                  createdAt:
                    type: string
                    format: date-time
                  appliedAt:
                    type: string
                    format: date-time
                    nullable: true
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/imports/offer:
    get:
      summary: Whether Home still offers you to import, and whether a preview waits
        for you
      tags:
        - imports
      description: Not for guests or shared screens.
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - isOpen
                  - hasPreview
                properties:
                  isOpen:
                    type: boolean
                  hasPreview:
                    type: boolean
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
    delete:
      summary: Close Home's offer to import, on all your devices
      tags:
        - imports
      description: Not for guests or shared screens.
      responses:
        "204":
          description: Default Response
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/devices:
    get:
      summary: List your devices that are online, with what they play
      tags:
        - devices
      parameters:
        - schema:
            type: integer
            minimum: 1
            maximum: 1000
            default: 100
          in: query
          name: limit
          required: false
        - schema:
            type: string
            pattern: ^[0-9]{1,9}$
          in: query
          name: cursor
          required: false
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                  - total
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      required:
                        - id
                        - name
                        - kind
                        - online
                        - isActive
                        - playing
                        - address
                      properties:
                        id:
                          type: string
                        name:
                          type: string
                        kind:
                          type: string
                          enum:
                            - phone
                            - tablet
                            - computer
                            - tv
                            - watch
                        online:
                          type: boolean
                        isActive:
                          type: boolean
                        playing:
                          type: object
                          required:
                            - title
                            - artistName
                            - artworkUrl
                            - isPlaying
                            - isParty
                          properties:
                            title:
                              type: string
                              maxLength: 200
                              pattern: ^[^\0\p{Surrogate}]*$
                            artistName:
                              type: string
                              maxLength: 200
                              pattern: ^[^\0\p{Surrogate}]*$
                            artworkUrl:
                              type: string
                              maxLength: 1000
                              pattern: ^[^\0\p{Surrogate}]*$
                              nullable: true
                            isPlaying:
                              type: boolean
                            isParty:
                              type: boolean
                            musicId:
                              type: string
                              maxLength: 100
                              pattern: ^[^\0\p{Surrogate}]*$
                            startedAt:
                              type: number
                          additionalProperties: false
                          nullable: true
                        address:
                          type: string
                      additionalProperties: false
                  nextCursor:
                    type: string
                    nullable: true
                  total:
                    type: integer
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/devices/{id}:
    patch:
      summary: Rename one of your devices
      tags:
        - devices
      description: Not for shared screens.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - name
              properties:
                name:
                  type: string
                  maxLength: 1000
              additionalProperties: false
      parameters:
        - schema:
            type: string
            pattern: ^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$
          in: path
          name: id
          required: true
      responses:
        "204":
          description: Default Response
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/tracks/lookup:
    post:
      summary: Get many tracks by id, without those that you cannot see
      tags:
        - tracks
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - ids
              properties:
                ids:
                  type: array
                  items:
                    type: string
                    pattern: ^[1-9][0-9]{0,17}$
                  maxItems: 5000
              additionalProperties: false
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - tracks
                properties:
                  tracks:
                    type: array
                    items:
                      $ref: "#/components/schemas/Track"
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/socket:
    get:
      summary: The WebSocket for presence, transfers and parties
      tags:
        - socket
      security: []
      responses:
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/tracks/withdrawn:
    get:
      summary: The ids of the tracks whose folder an owner took away from you
      tags:
        - tracks
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - ranges
                properties:
                  ranges:
                    type: array
                    items:
                      type: object
                      required:
                        - firstId
                        - lastId
                      properties:
                        firstId:
                          type: string
                        lastId:
                          type: string
                      additionalProperties: false
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/tracks/states:
    post:
      summary: Ask whether tracks that you could once see are available, liked, and in
        a playlist
      tags:
        - tracks
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - ids
              properties:
                ids:
                  type: array
                  items:
                    type: string
                    pattern: ^[1-9][0-9]{0,17}$
                  maxItems: 1000
                playlistId:
                  type: string
                  pattern: ^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$
              additionalProperties: false
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - states
                properties:
                  states:
                    type: array
                    items:
                      type: object
                      required:
                        - id
                        - available
                        - liked
                        - inPlaylist
                      properties:
                        id:
                          type: string
                        available:
                          type: boolean
                        liked:
                          type: boolean
                        inPlaylist:
                          type: boolean
                      additionalProperties: false
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/auth/tv:
    post:
      summary: Get a code for a TV to show
      tags:
        - auth
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - name
              properties:
                name:
                  type: string
                  maxLength: 60
                  minLength: 1
              additionalProperties: false
      security: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - code
                  - secret
                  - expiresAt
                properties:
                  code:
                    type: string
                  secret:
                    type: string
                  expiresAt:
                    type: string
                    format: date-time
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/auth/tv/approve:
    post:
      summary: Let the TV that shows this code play your music
      tags:
        - auth
      description: Not for shared screens.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - code
              properties:
                code:
                  type: string
                  maxLength: 1000
              additionalProperties: false
      parameters:
        - schema:
            type: string
            minLength: 16
            maxLength: 200
          in: header
          name: idempotency-key
          required: false
          description: A random value that makes the request safe to send again
      responses:
        "204":
          description: Default Response
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/auth/tv/collect:
    post:
      summary: Ask whether a TV's code is approved, and if so sign it in
      tags:
        - auth
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - secret
              properties:
                secret:
                  type: string
                  maxLength: 1000
              additionalProperties: false
      security: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - state
                properties:
                  state:
                    type: string
                    enum:
                      - waiting
                      - approved
                      - expired
                  session:
                    $ref: "#/components/schemas/NewSession"
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/party/ended:
    get:
      summary: Say whether a code is that of a party which has ended
      tags:
        - party
      parameters:
        - schema:
            type: string
            maxLength: 1000
          in: query
          name: code
          required: true
      security: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - hasEnded
                properties:
                  hasEnded:
                    type: boolean
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/party:
    get:
      summary: Get the party that you are at, if any
      tags:
        - party
      description: Also for a party's visitors.
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - party
                properties:
                  party:
                    type: object
                    required:
                      - id
                      - active
                      - host
                      - isAdmitted
                      - votedFor
                    properties:
                      id:
                        type: string
                      active:
                        type: boolean
                      host:
                        type: object
                        required:
                          - id
                          - username
                        properties:
                          id:
                            type: string
                          username:
                            type: string
                        additionalProperties: false
                      isAdmitted:
                        type: boolean
                      votedFor:
                        type: array
                        items:
                          type: string
                      hostDeviceName:
                        type: string
                      hostState:
                        type: string
                        enum:
                          - playing
                          - paused
                          - otherMusic
                          - away
                      people:
                        type: array
                        items:
                          type: object
                          required:
                            - id
                            - username
                            - isVisitor
                          properties:
                            id:
                              type: string
                            username:
                              type: string
                            isVisitor:
                              type: boolean
                          additionalProperties: false
                      peopleCount:
                        type: integer
                      playing:
                        type: object
                        required:
                          - id
                          - addedBy
                          - track
                          - positionMs
                          - levels
                        properties:
                          id:
                            type: string
                            nullable: true
                          addedBy:
                            type: object
                            required:
                              - id
                              - username
                            properties:
                              id:
                                type: string
                              username:
                                type: string
                            additionalProperties: false
                            nullable: true
                          track:
                            type: object
                            required:
                              - id
                              - title
                              - artistName
                              - albumTitle
                              - durationMs
                              - artworkUrl
                            properties:
                              id:
                                type: string
                              title:
                                type: string
                              artistName:
                                type: string
                              albumTitle:
                                type: string
                              durationMs:
                                type: integer
                              artworkUrl:
                                type: string
                                nullable: true
                            additionalProperties: false
                          positionMs:
                            type: integer
                          levels:
                            type: array
                            items:
                              type: integer
                        additionalProperties: false
                        nullable: true
                      queue:
                        type: array
                        items:
                          type: object
                          required:
                            - id
                            - addedBy
                            - track
                            - votes
                            - round
                          properties:
                            id:
                              type: string
                              nullable: true
                            addedBy:
                              type: object
                              required:
                                - id
                                - username
                              properties:
                                id:
                                  type: string
                                username:
                                  type: string
                              additionalProperties: false
                              nullable: true
                            track:
                              type: object
                              required:
                                - id
                                - title
                                - artistName
                                - albumTitle
                                - durationMs
                                - artworkUrl
                              properties:
                                id:
                                  type: string
                                title:
                                  type: string
                                artistName:
                                  type: string
                                albumTitle:
                                  type: string
                                durationMs:
                                  type: integer
                                artworkUrl:
                                  type: string
                                  nullable: true
                              additionalProperties: false
                            votes:
                              type: integer
                            round:
                              type: integer
                          additionalProperties: false
                      joinCode:
                        type: string
                      hostDeviceId:
                        type: string
                      tracks:
                        type: array
                        items:
                          $ref: "#/components/schemas/Track"
                      canSkip:
                        type: boolean
                      visitors:
                        type: object
                        required:
                          - link
                          - folderIds
                          - waiting
                        properties:
                          link:
                            type: string
                          folderIds:
                            type: array
                            items:
                              type: string
                          waiting:
                            type: array
                            items:
                              type: object
                              required:
                                - id
                                - username
                                - isVisitor
                              properties:
                                id:
                                  type: string
                                username:
                                  type: string
                                isVisitor:
                                  type: boolean
                              additionalProperties: false
                        additionalProperties: false
                        nullable: true
                    additionalProperties: false
                    nullable: true
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
    post:
      summary: Host a party on this device, or move yours here
      tags:
        - party
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - party
                properties:
                  party:
                    type: object
                    required:
                      - id
                      - active
                      - host
                      - isAdmitted
                      - votedFor
                    properties:
                      id:
                        type: string
                      active:
                        type: boolean
                      host:
                        type: object
                        required:
                          - id
                          - username
                        properties:
                          id:
                            type: string
                          username:
                            type: string
                        additionalProperties: false
                      isAdmitted:
                        type: boolean
                      votedFor:
                        type: array
                        items:
                          type: string
                      hostDeviceName:
                        type: string
                      hostState:
                        type: string
                        enum:
                          - playing
                          - paused
                          - otherMusic
                          - away
                      people:
                        type: array
                        items:
                          type: object
                          required:
                            - id
                            - username
                            - isVisitor
                          properties:
                            id:
                              type: string
                            username:
                              type: string
                            isVisitor:
                              type: boolean
                          additionalProperties: false
                      peopleCount:
                        type: integer
                      playing:
                        type: object
                        required:
                          - id
                          - addedBy
                          - track
                          - positionMs
                          - levels
                        properties:
                          id:
                            type: string
                            nullable: true
                          addedBy:
                            type: object
                            required:
                              - id
                              - username
                            properties:
                              id:
                                type: string
                              username:
                                type: string
                            additionalProperties: false
                            nullable: true
                          track:
                            type: object
                            required:
                              - id
                              - title
                              - artistName
                              - albumTitle
                              - durationMs
                              - artworkUrl
                            properties:
                              id:
                                type: string
                              title:
                                type: string
                              artistName:
                                type: string
                              albumTitle:
                                type: string
                              durationMs:
                                type: integer
                              artworkUrl:
                                type: string
                                nullable: true
                            additionalProperties: false
                          positionMs:
                            type: integer
                          levels:
                            type: array
                            items:
                              type: integer
                        additionalProperties: false
                        nullable: true
                      queue:
                        type: array
                        items:
                          type: object
                          required:
                            - id
                            - addedBy
                            - track
                            - votes
                            - round
                          properties:
                            id:
                              type: string
                              nullable: true
                            addedBy:
                              type: object
                              required:
                                - id
                                - username
                              properties:
                                id:
                                  type: string
                                username:
                                  type: string
                              additionalProperties: false
                              nullable: true
                            track:
                              type: object
                              required:
                                - id
                                - title
                                - artistName
                                - albumTitle
                                - durationMs
                                - artworkUrl
                              properties:
                                id:
                                  type: string
                                title:
                                  type: string
                                artistName:
                                  type: string
                                albumTitle:
                                  type: string
                                durationMs:
                                  type: integer
                                artworkUrl:
                                  type: string
                                  nullable: true
                              additionalProperties: false
                            votes:
                              type: integer
                            round:
                              type: integer
                          additionalProperties: false
                      joinCode:
                        type: string
                      hostDeviceId:
                        type: string
                      tracks:
                        type: array
                        items:
                          $ref: "#/components/schemas/Track"
                      canSkip:
                        type: boolean
                      visitors:
                        type: object
                        required:
                          - link
                          - folderIds
                          - waiting
                        properties:
                          link:
                            type: string
                          folderIds:
                            type: array
                            items:
                              type: string
                          waiting:
                            type: array
                            items:
                              type: object
                              required:
                                - id
                                - username
                                - isVisitor
                              properties:
                                id:
                                  type: string
                                username:
                                  type: string
                                isVisitor:
                                  type: boolean
                              additionalProperties: false
                        additionalProperties: false
                        nullable: true
                    additionalProperties: false
                    nullable: true
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
    delete:
      summary: End your party
      tags:
        - party
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - party
                properties:
                  party:
                    type: object
                    required:
                      - id
                      - active
                      - host
                      - isAdmitted
                      - votedFor
                    properties:
                      id:
                        type: string
                      active:
                        type: boolean
                      host:
                        type: object
                        required:
                          - id
                          - username
                        properties:
                          id:
                            type: string
                          username:
                            type: string
                        additionalProperties: false
                      isAdmitted:
                        type: boolean
                      votedFor:
                        type: array
                        items:
                          type: string
                      hostDeviceName:
                        type: string
                      hostState:
                        type: string
                        enum:
                          - playing
                          - paused
                          - otherMusic
                          - away
                      people:
                        type: array
                        items:
                          type: object
                          required:
                            - id
                            - username
                            - isVisitor
                          properties:
                            id:
                              type: string
                            username:
                              type: string
                            isVisitor:
                              type: boolean
                          additionalProperties: false
                      peopleCount:
                        type: integer
                      playing:
                        type: object
                        required:
                          - id
                          - addedBy
                          - track
                          - positionMs
                          - levels
                        properties:
                          id:
                            type: string
                            nullable: true
                          addedBy:
                            type: object
                            required:
                              - id
                              - username
                            properties:
                              id:
                                type: string
                              username:
                                type: string
                            additionalProperties: false
                            nullable: true
                          track:
                            type: object
                            required:
                              - id
                              - title
                              - artistName
                              - albumTitle
                              - durationMs
                              - artworkUrl
                            properties:
                              id:
                                type: string
                              title:
                                type: string
                              artistName:
                                type: string
                              albumTitle:
                                type: string
                              durationMs:
                                type: integer
                              artworkUrl:
                                type: string
                                nullable: true
                            additionalProperties: false
                          positionMs:
                            type: integer
                          levels:
                            type: array
                            items:
                              type: integer
                        additionalProperties: false
                        nullable: true
                      queue:
                        type: array
                        items:
                          type: object
                          required:
                            - id
                            - addedBy
                            - track
                            - votes
                            - round
                          properties:
                            id:
                              type: string
                              nullable: true
                            addedBy:
                              type: object
                              required:
                                - id
                                - username
                              properties:
                                id:
                                  type: string
                                username:
                                  type: string
                              additionalProperties: false
                              nullable: true
                            track:
                              type: object
                              required:
                                - id
                                - title
                                - artistName
                                - albumTitle
                                - durationMs
                                - artworkUrl
                              properties:
                                id:
                                  type: string
                                title:
                                  type: string
                                artistName:
                                  type: string
                                albumTitle:
                                  type: string
                                durationMs:
                                  type: integer
                                artworkUrl:
                                  type: string
                                  nullable: true
                              additionalProperties: false
                            votes:
                              type: integer
                            round:
                              type: integer
                          additionalProperties: false
                      joinCode:
                        type: string
                      hostDeviceId:
                        type: string
                      tracks:
                        type: array
                        items:
                          $ref: "#/components/schemas/Track"
                      canSkip:
                        type: boolean
                      visitors:
                        type: object
                        required:
                          - link
                          - folderIds
                          - waiting
                        properties:
                          link:
                            type: string
                          folderIds:
                            type: array
                            items:
                              type: string
                          waiting:
                            type: array
                            items:
                              type: object
                              required:
                                - id
                                - username
                                - isVisitor
                              properties:
                                id:
                                  type: string
                                username:
                                  type: string
                                isVisitor:
                                  type: boolean
                              additionalProperties: false
                        additionalProperties: false
                        nullable: true
                    additionalProperties: false
                    nullable: true
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/party/join:
    post:
      summary: Join a party by its code
      tags:
        - party
      description: Not for shared screens.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - code
              properties:
                code:
                  type: string
                  maxLength: 1000
              additionalProperties: false
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - party
                properties:
                  party:
                    type: object
                    required:
                      - id
                      - active
                      - host
                      - isAdmitted
                      - votedFor
                    properties:
                      id:
                        type: string
                      active:
                        type: boolean
                      host:
                        type: object
                        required:
                          - id
                          - username
                        properties:
                          id:
                            type: string
                          username:
                            type: string
                        additionalProperties: false
                      isAdmitted:
                        type: boolean
                      votedFor:
                        type: array
                        items:
                          type: string
                      hostDeviceName:
                        type: string
                      hostState:
                        type: string
                        enum:
                          - playing
                          - paused
                          - otherMusic
                          - away
                      people:
                        type: array
                        items:
                          type: object
                          required:
                            - id
                            - username
                            - isVisitor
                          properties:
                            id:
                              type: string
                            username:
                              type: string
                            isVisitor:
                              type: boolean
                          additionalProperties: false
                      peopleCount:
                        type: integer
                      playing:
                        type: object
                        required:
                          - id
                          - addedBy
                          - track
                          - positionMs
                          - levels
                        properties:
                          id:
                            type: string
                            nullable: true
                          addedBy:
                            type: object
                            required:
                              - id
                              - username
                            properties:
                              id:
                                type: string
                              username:
                                type: string
                            additionalProperties: false
                            nullable: true
                          track:
                            type: object
                            required:
                              - id
                              - title
                              - artistName
                              - albumTitle
                              - durationMs
                              - artworkUrl
                            properties:
                              id:
                                type: string
                              title:
                                type: string
                              artistName:
                                type: string
                              albumTitle:
                                type: string
                              durationMs:
                                type: integer
                              artworkUrl:
                                type: string
                                nullable: true
                            additionalProperties: false
                          positionMs:
                            type: integer
                          levels:
                            type: array
                            items:
                              type: integer
                        additionalProperties: false
                        nullable: true
                      queue:
                        type: array
                        items:
                          type: object
                          required:
                            - id
                            - addedBy
                            - track
                            - votes
                            - round
                          properties:
                            id:
                              type: string
                              nullable: true
                            addedBy:
                              type: object
                              required:
                                - id
                                - username
                              properties:
                                id:
                                  type: string
                                username:
                                  type: string
                              additionalProperties: false
                              nullable: true
                            track:
                              type: object
                              required:
                                - id
                                - title
                                - artistName
                                - albumTitle
                                - durationMs
                                - artworkUrl
                              properties:
                                id:
                                  type: string
                                title:
                                  type: string
                                artistName:
                                  type: string
                                albumTitle:
                                  type: string
                                durationMs:
                                  type: integer
                                artworkUrl:
                                  type: string
                                  nullable: true
                              additionalProperties: false
                            votes:
                              type: integer
                            round:
                              type: integer
                          additionalProperties: false
                      joinCode:
                        type: string
                      hostDeviceId:
                        type: string
                      tracks:
                        type: array
                        items:
                          $ref: "#/components/schemas/Track"
                      canSkip:
                        type: boolean
                      visitors:
                        type: object
                        required:
                          - link
                          - folderIds
                          - waiting
                        properties:
                          link:
                            type: string
                          folderIds:
                            type: array
                            items:
                              type: string
                          waiting:
                            type: array
                            items:
                              type: object
                              required:
                                - id
                                - username
                                - isVisitor
                              properties:
                                id:
                                  type: string
                                username:
                                  type: string
                                isVisitor:
                                  type: boolean
                              additionalProperties: false
                        additionalProperties: false
                        nullable: true
                    additionalProperties: false
                    nullable: true
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/party/leave:
    post:
      summary: Leave, with your waiting tracks
      tags:
        - party
      description: Also for a party's visitors. Not for shared screens.
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - party
                properties:
                  party:
                    type: object
                    required:
                      - id
                      - active
                      - host
                      - isAdmitted
                      - votedFor
                    properties:
                      id:
                        type: string
                      active:
                        type: boolean
                      host:
                        type: object
                        required:
                          - id
                          - username
                        properties:
                          id:
                            type: string
                          username:
                            type: string
                        additionalProperties: false
                      isAdmitted:
                        type: boolean
                      votedFor:
                        type: array
                        items:
                          type: string
                      hostDeviceName:
                        type: string
                      hostState:
                        type: string
                        enum:
                          - playing
                          - paused
                          - otherMusic
                          - away
                      people:
                        type: array
                        items:
                          type: object
                          required:
                            - id
                            - username
                            - isVisitor
                          properties:
                            id:
                              type: string
                            username:
                              type: string
                            isVisitor:
                              type: boolean
                          additionalProperties: false
                      peopleCount:
                        type: integer
                      playing:
                        type: object
                        required:
                          - id
                          - addedBy
                          - track
                          - positionMs
                          - levels
                        properties:
                          id:
                            type: string
                            nullable: true
                          addedBy:
                            type: object
                            required:
                              - id
                              - username
                            properties:
                              id:
                                type: string
                              username:
                                type: string
                            additionalProperties: false
                            nullable: true
                          track:
                            type: object
                            required:
                              - id
                              - title
                              - artistName
                              - albumTitle
                              - durationMs
                              - artworkUrl
                            properties:
                              id:
                                type: string
                              title:
                                type: string
                              artistName:
                                type: string
                              albumTitle:
                                type: string
                              durationMs:
                                type: integer
                              artworkUrl:
                                type: string
                                nullable: true
                            additionalProperties: false
                          positionMs:
                            type: integer
                          levels:
                            type: array
                            items:
                              type: integer
                        additionalProperties: false
                        nullable: true
                      queue:
                        type: array
                        items:
                          type: object
                          required:
                            - id
                            - addedBy
                            - track
                            - votes
                            - round
                          properties:
                            id:
                              type: string
                              nullable: true
                            addedBy:
                              type: object
                              required:
                                - id
                                - username
                              properties:
                                id:
                                  type: string
                                username:
                                  type: string
                              additionalProperties: false
                              nullable: true
                            track:
                              type: object
                              required:
                                - id
                                - title
                                - artistName
                                - albumTitle
                                - durationMs
                                - artworkUrl
                              properties:
                                id:
                                  type: string
                                title:
                                  type: string
                                artistName:
                                  type: string
                                albumTitle:
                                  type: string
                                durationMs:
                                  type: integer
                                artworkUrl:
                                  type: string
                                  nullable: true
                              additionalProperties: false
                            votes:
                              type: integer
                            round:
                              type: integer
                          additionalProperties: false
                      joinCode:
                        type: string
                      hostDeviceId:
                        type: string
                      tracks:
                        type: array
                        items:
                          $ref: "#/components/schemas/Track"
                      canSkip:
                        type: boolean
                      visitors:
                        type: object
                        required:
                          - link
                          - folderIds
                          - waiting
                        properties:
                          link:
                            type: string
                          folderIds:
                            type: array
                            items:
                              type: string
                          waiting:
                            type: array
                            items:
                              type: object
                              required:
                                - id
                                - username
                                - isVisitor
                              properties:
                                id:
                                  type: string
                                username:
                                  type: string
                                isVisitor:
                                  type: boolean
                              additionalProperties: false
                        additionalProperties: false
                        nullable: true
                    additionalProperties: false
                    nullable: true
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/party/people/{id}:
    delete:
      summary: As the host, remove a person for the rest of the party
      tags:
        - party
      description: Not for guests or shared screens.
      parameters:
        - schema:
            type: string
            pattern: ^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$
          in: path
          name: id
          required: true
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - party
                properties:
                  party:
                    type: object
                    required:
                      - id
                      - active
                      - host
                      - isAdmitted
                      - votedFor
                    properties:
                      id:
                        type: string
                      active:
                        type: boolean
                      host:
                        type: object
                        required:
                          - id
                          - username
                        properties:
                          id:
                            type: string
                          username:
                            type: string
                        additionalProperties: false
                      isAdmitted:
                        type: boolean
                      votedFor:
                        type: array
                        items:
                          type: string
                      hostDeviceName:
                        type: string
                      hostState:
                        type: string
                        enum:
                          - playing
                          - paused
                          - otherMusic
                          - away
                      people:
                        type: array
                        items:
                          type: object
                          required:
                            - id
                            - username
                            - isVisitor
                          properties:
                            id:
                              type: string
                            username:
                              type: string
                            isVisitor:
                              type: boolean
                          additionalProperties: false
                      peopleCount:
                        type: integer
                      playing:
                        type: object
                        required:
                          - id
                          - addedBy
                          - track
                          - positionMs
                          - levels
                        properties:
                          id:
                            type: string
                            nullable: true
                          addedBy:
                            type: object
                            required:
                              - id
                              - username
                            properties:
                              id:
                                type: string
                              username:
                                type: string
                            additionalProperties: false
                            nullable: true
                          track:
                            type: object
                            required:
                              - id
                              - title
                              - artistName
                              - albumTitle
                              - durationMs
                              - artworkUrl
                            properties:
                              id:
                                type: string
                              title:
                                type: string
                              artistName:
                                type: string
                              albumTitle:
                                type: string
                              durationMs:
                                type: integer
                              artworkUrl:
                                type: string
                                nullable: true
                            additionalProperties: false
                          positionMs:
                            type: integer
                          levels:
                            type: array
                            items:
                              type: integer
                        additionalProperties: false
                        nullable: true
                      queue:
                        type: array
                        items:
                          type: object
                          required:
                            - id
                            - addedBy
                            - track
                            - votes
                            - round
                          properties:
                            id:
                              type: string
                              nullable: true
                            addedBy:
                              type: object
                              required:
                                - id
                                - username
                              properties:
                                id:
                                  type: string
                                username:
                                  type: string
                              additionalProperties: false
                              nullable: true
                            track:
                              type: object
                              required:
                                - id
                                - title
                                - artistName
                                - albumTitle
                                - durationMs
                                - artworkUrl
                              properties:
                                id:
                                  type: string
                                title:
                                  type: string
                                artistName:
                                  type: string
                                albumTitle:
                                  type: string
                                durationMs:
                                  type: integer
                                artworkUrl:
                                  type: string
                                  nullable: true
                              additionalProperties: false
                            votes:
                              type: integer
                            round:
                              type: integer
                          additionalProperties: false
                      joinCode:
                        type: string
                      hostDeviceId:
                        type: string
                      tracks:
                        type: array
                        items:
                          $ref: "#/components/schemas/Track"
                      canSkip:
                        type: boolean
                      visitors:
                        type: object
                        required:
                          - link
                          - folderIds
                          - waiting
                        properties:
                          link:
                            type: string
                          folderIds:
                            type: array
                            items:
                              type: string
                          waiting:
                            type: array
                            items:
                              type: object
                              required:
                                - id
                                - username
                                - isVisitor
                              properties:
                                id:
                                  type: string
                                username:
                                  type: string
                                isVisitor:
                                  type: boolean
                              additionalProperties: false
                        additionalProperties: false
                        nullable: true
                    additionalProperties: false
                    nullable: true
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/party/queue:
    post:
      summary: Add a track
      tags:
        - party
      description: Also for a party's visitors. Not for shared screens.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - trackId
              properties:
                trackId:
                  type: string
                  pattern: ^[1-9][0-9]{0,17}$
              additionalProperties: false
      parameters:
        - schema:
            type: string
            minLength: 16
            maxLength: 200
          in: header
          name: idempotency-key
          required: false
          description: A random value that makes the request safe to send again
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - party
                properties:
                  party:
                    type: object
                    required:
                      - id
                      - active
                      - host
                      - isAdmitted
                      - votedFor
                    properties:
                      id:
                        type: string
                      active:
                        type: boolean
                      host:
                        type: object
                        required:
                          - id
                          - username
                        properties:
                          id:
                            type: string
                          username:
                            type: string
                        additionalProperties: false
                      isAdmitted:
                        type: boolean
                      votedFor:
                        type: array
                        items:
                          type: string
                      hostDeviceName:
                        type: string
                      hostState:
                        type: string
                        enum:
                          - playing
                          - paused
                          - otherMusic
                          - away
                      people:
                        type: array
                        items:
                          type: object
                          required:
                            - id
                            - username
                            - isVisitor
                          properties:
                            id:
                              type: string
                            username:
                              type: string
                            isVisitor:
                              type: boolean
                          additionalProperties: false
                      peopleCount:
                        type: integer
                      playing:
                        type: object
                        required:
                          - id
                          - addedBy
                          - track
                          - positionMs
                          - levels
                        properties:
                          id:
                            type: string
                            nullable: true
                          addedBy:
                            type: object
                            required:
                              - id
                              - username
                            properties:
                              id:
                                type: string
                              username:
                                type: string
                            additionalProperties: false
                            nullable: true
                          track:
                            type: object
                            required:
                              - id
                              - title
                              - artistName
                              - albumTitle
                              - durationMs
                              - artworkUrl
                            properties:
                              id:
                                type: string
                              title:
                                type: string
                              artistName:
                                type: string
                              albumTitle:
                                type: string
                              durationMs:
                                type: integer
                              artworkUrl:
                                type: string
                                nullable: true
                            additionalProperties: false
                          positionMs:
                            type: integer
                          levels:
                            type: array
                            items:
                              type: integer
                        additionalProperties: false
                        nullable: true
                      queue:
                        type: array
                        items:
                          type: object
                          required:
                            - id
                            - addedBy
                            - track
                            - votes
                            - round
                          properties:
                            id:
                              type: string
                              nullable: true
                            addedBy:
                              type: object
                              required:
                                - id
                                - username
                              properties:
                                id:
                                  type: string
                                username:
                                  type: string
                              additionalProperties: false
                              nullable: true
                            track:
                              type: object
                              required:
                                - id
                                - title
                                - artistName
                                - albumTitle
                                - durationMs
                                - artworkUrl
                              properties:
                                id:
                                  type: string
                                title:
                                  type: string
                                artistName:
                                  type: string
                                albumTitle:
                                  type: string
                                durationMs:
                                  type: integer
                                artworkUrl:
                                  type: string
                                  nullable: true
                              additionalProperties: false
                            votes:
                              type: integer
                            round:
                              type: integer
                          additionalProperties: false
                      joinCode:
                        type: string
                      hostDeviceId:
                        type: string
                      tracks:
                        type: array
                        items:
                          $ref: "#/components/schemas/Track"
                      canSkip:
                        type: boolean
                      visitors:
                        type: object
                        required:
                          - link
                          - folderIds
                          - waiting
                        properties:
                          link:
                            type: string
                          folderIds:
                            type: array
                            items:
                              type: string
                          waiting:
                            type: array
                            items:
                              type: object
                              required:
                                - id
                                - username
                                - isVisitor
                              properties:
                                id:
                                  type: string
                                username:
                                  type: string
                                isVisitor:
                                  type: boolean
                              additionalProperties: false
                        additionalProperties: false
                        nullable: true
                    additionalProperties: false
                    nullable: true
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/party/queue/{id}:
    delete:
      summary: "Remove a waiting track: your own, or as the host any"
      tags:
        - party
      description: Also for a party's visitors.
      parameters:
        - schema:
            type: string
            pattern: ^[1-9][0-9]{0,17}$
          in: path
          name: id
          required: true
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - party
                properties:
                  party:
                    type: object
                    required:
                      - id
                      - active
                      - host
                      - isAdmitted
                      - votedFor
                    properties:
                      id:
                        type: string
                      active:
                        type: boolean
                      host:
                        type: object
                        required:
                          - id
                          - username
                        properties:
                          id:
                            type: string
                          username:
                            type: string
                        additionalProperties: false
                      isAdmitted:
                        type: boolean
                      votedFor:
                        type: array
                        items:
                          type: string
                      hostDeviceName:
                        type: string
                      hostState:
                        type: string
                        enum:
                          - playing
                          - paused
                          - otherMusic
                          - away
                      people:
                        type: array
                        items:
                          type: object
                          required:
                            - id
                            - username
                            - isVisitor
                          properties:
                            id:
                              type: string
                            username:
                              type: string
                            isVisitor:
                              type: boolean
                          additionalProperties: false
                      peopleCount:
                        type: integer
                      playing:
                        type: object
                        required:
                          - id
                          - addedBy
                          - track
                          - positionMs
                          - levels
                        properties:
                          id:
                            type: string
                            nullable: true
                          addedBy:
                            type: object
                            required:
                              - id
                              - username
                            properties:
                              id:
                                type: string
                              username:
                                type: string
                            additionalProperties: false
                            nullable: true
                          track:
                            type: object
                            required:
                              - id
                              - title
                              - artistName
                              - albumTitle
                              - durationMs
                              - artworkUrl
                            properties:
                              id:
                                type: string
                              title:
                                type: string
                              artistName:
                                type: string
                              albumTitle:
                                type: string
                              durationMs:
                                type: integer
                              artworkUrl:
                                type: string
                                nullable: true
                            additionalProperties: false
                          positionMs:
                            type: integer
                          levels:
                            type: array
                            items:
                              type: integer
                        additionalProperties: false
                        nullable: true
                      queue:
                        type: array
                        items:
                          type: object
                          required:
                            - id
                            - addedBy
                            - track
                            - votes
                            - round
                          properties:
                            id:
                              type: string
                              nullable: true
                            addedBy:
                              type: object
                              required:
                                - id
                                - username
                              properties:
                                id:
                                  type: string
                                username:
                                  type: string
                              additionalProperties: false
                              nullable: true
                            track:
                              type: object
                              required:
                                - id
                                - title
                                - artistName
                                - albumTitle
                                - durationMs
                                - artworkUrl
                              properties:
                                id:
                                  type: string
                                title:
                                  type: string
                                artistName:
                                  type: string
                                albumTitle:
                                  type: string
                                durationMs:
                                  type: integer
                                artworkUrl:
                                  type: string
                                  nullable: true
                              additionalProperties: false
                            votes:
                              type: integer
                            round:
                              type: integer
                          additionalProperties: false
                      joinCode:
                        type: string
                      hostDeviceId:
                        type: string
                      tracks:
                        type: array
                        items:
                          $ref: "#/components/schemas/Track"
                      canSkip:
                        type: boolean
                      visitors:
                        type: object
                        required:
                          - link
                          - folderIds
                          - waiting
                        properties:
                          link:
                            type: string
                          folderIds:
                            type: array
                            items:
                              type: string
                          waiting:
                            type: array
                            items:
                              type: object
                              required:
                                - id
                                - username
                                - isVisitor
                              properties:
                                id:
                                  type: string
                                username:
                                  type: string
                                isVisitor:
                                  type: boolean
                              additionalProperties: false
                        additionalProperties: false
                        nullable: true
                    additionalProperties: false
                    nullable: true
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/party/queue/{id}/restore:
    post:
      summary: Put a track that you removed back in its place
      tags:
        - party
      description: Also for a party's visitors.
      parameters:
        - schema:
            type: string
            pattern: ^[1-9][0-9]{0,17}$
          in: path
          name: id
          required: true
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - party
                properties:
                  party:
                    type: object
                    required:
                      - id
                      - active
                      - host
                      - isAdmitted
                      - votedFor
                    properties:
                      id:
                        type: string
                      active:
                        type: boolean
                      host:
                        type: object
                        required:
                          - id
                          - username
                        properties:
                          id:
                            type: string
                          username:
                            type: string
                        additionalProperties: false
                      isAdmitted:
                        type: boolean
                      votedFor:
                        type: array
                        items:
                          type: string
                      hostDeviceName:
                        type: string
                      hostState:
                        type: string
                        enum:
                          - playing
                          - paused
                          - otherMusic
                          - away
                      people:
                        type: array
                        items:
                          type: object
                          required:
                            - id
                            - username
                            - isVisitor
                          properties:
                            id:
                              type: string
                            username:
                              type: string
                            isVisitor:
                              type: boolean
                          additionalProperties: false
                      peopleCount:
                        type: integer
                      playing:
                        type: object
                        required:
                          - id
                          - addedBy
                          - track
                          - positionMs
                          - levels
                        properties:
                          id:
                            type: string
                            nullable: true
                          addedBy:
                            type: object
                            required:
                              - id
                              - username
                            properties:
                              id:
                                type: string
                              username:
                                type: string
                            additionalProperties: false
                            nullable: true
                          track:
                            type: object
                            required:
                              - id
                              - title
                              - artistName
                              - albumTitle
                              - durationMs
                              - artworkUrl
                            properties:
                              id:
                                type: string
                              title:
                                type: string
                              artistName:
                                type: string
                              albumTitle:
                                type: string
                              durationMs:
                                type: integer
                              artworkUrl:
                                type: string
                                nullable: true
                            additionalProperties: false
                          positionMs:
                            type: integer
                          levels:
                            type: array
                            items:
                              type: integer
                        additionalProperties: false
                        nullable: true
                      queue:
                        type: array
                        items:
                          type: object
                          required:
                            - id
                            - addedBy
                            - track
                            - votes
                            - round
                          properties:
                            id:
                              type: string
                              nullable: true
                            addedBy:
                              type: object
                              required:
                                - id
                                - username
                              properties:
                                id:
                                  type: string
                                username:
                                  type: string
                              additionalProperties: false
                              nullable: true
                            track:
                              type: object
                              required:
                                - id
                                - title
                                - artistName
                                - albumTitle
                                - durationMs
                                - artworkUrl
                              properties:
                                id:
                                  type: string
                                title:
                                  type: string
                                artistName:
                                  type: string
                                albumTitle:
                                  type: string
                                durationMs:
                                  type: integer
                                artworkUrl:
                                  type: string
                                  nullable: true
                              additionalProperties: false
                            votes:
                              type: integer
                            round:
                              type: integer
                          additionalProperties: false
                      joinCode:
                        type: string
                      hostDeviceId:
                        type: string
                      tracks:
                        type: array
                        items:
                          $ref: "#/components/schemas/Track"
                      canSkip:
                        type: boolean
                      visitors:
                        type: object
                        required:
                          - link
                          - folderIds
                          - waiting
                        properties:
                          link:
                            type: string
                          folderIds:
                            type: array
                            items:
                              type: string
                          waiting:
                            type: array
                            items:
                              type: object
                              required:
                                - id
                                - username
                                - isVisitor
                              properties:
                                id:
                                  type: string
                                username:
                                  type: string
                                isVisitor:
                                  type: boolean
                              additionalProperties: false
                        additionalProperties: false
                        nullable: true
                    additionalProperties: false
                    nullable: true
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/party/queue/{id}/vote:
    put:
      summary: Vote for a waiting track
      tags:
        - party
      description: Also for a party's visitors. Not for shared screens.
      parameters:
        - schema:
            type: string
            pattern: ^[1-9][0-9]{0,17}$
          in: path
          name: id
          required: true
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - party
                properties:
                  party:
                    type: object
                    required:
                      - id
                      - active
                      - host
                      - isAdmitted
                      - votedFor
                    properties:
                      id:
                        type: string
                      active:
                        type: boolean
                      host:
                        type: object
                        required:
                          - id
                          - username
                        properties:
                          id:
                            type: string
                          username:
                            type: string
                        additionalProperties: false
                      isAdmitted:
                        type: boolean
                      votedFor:
                        type: array
                        items:
                          type: string
                      hostDeviceName:
                        type: string
                      hostState:
                        type: string
                        enum:
                          - playing
                          - paused
                          - otherMusic
                          - away
                      people:
                        type: array
                        items:
                          type: object
                          required:
                            - id
                            - username
                            - isVisitor
                          properties:
                            id:
                              type: string
                            username:
                              type: string
                            isVisitor:
                              type: boolean
                          additionalProperties: false
                      peopleCount:
                        type: integer
                      playing:
                        type: object
                        required:
                          - id
                          - addedBy
                          - track
                          - positionMs
                          - levels
                        properties:
                          id:
                            type: string
                            nullable: true
                          addedBy:
                            type: object
                            required:
                              - id
                              - username
                            properties:
                              id:
                                type: string
                              username:
                                type: string
                            additionalProperties: false
                            nullable: true
                          track:
                            type: object
                            required:
                              - id
                              - title
                              - artistName
                              - albumTitle
                              - durationMs
                              - artworkUrl
                            properties:
                              id:
                                type: string
                              title:
                                type: string
                              artistName:
                                type: string
                              albumTitle:
                                type: string
                              durationMs:
                                type: integer
                              artworkUrl:
                                type: string
                                nullable: true
                            additionalProperties: false
                          positionMs:
                            type: integer
                          levels:
                            type: array
                            items:
                              type: integer
                        additionalProperties: false
                        nullable: true
                      queue:
                        type: array
                        items:
                          type: object
                          required:
                            - id
                            - addedBy
                            - track
                            - votes
                            - round
                          properties:
                            id:
                              type: string
                              nullable: true
                            addedBy:
                              type: object
                              required:
                                - id
                                - username
                              properties:
                                id:
                                  type: string
                                username:
                                  type: string
                              additionalProperties: false
                              nullable: true
                            track:
                              type: object
                              required:
                                - id
                                - title
                                - artistName
                                - albumTitle
                                - durationMs
                                - artworkUrl
                              properties:
                                id:
                                  type: string
                                title:
                                  type: string
                                artistName:
                                  type: string
                                albumTitle:
                                  type: string
                                durationMs:
                                  type: integer
                                artworkUrl:
                                  type: string
                                  nullable: true
                              additionalProperties: false
                            votes:
                              type: integer
                            round:
                              type: integer
                          additionalProperties: false
                      joinCode:
                        type: string
                      hostDeviceId:
                        type: string
                      tracks:
                        type: array
                        items:
                          $ref: "#/components/schemas/Track"
                      canSkip:
                        type: boolean
                      visitors:
                        type: object
                        required:
                          - link
                          - folderIds
                          - waiting
                        properties:
                          link:
                            type: string
                          folderIds:
                            type: array
                            items:
                              type: string
                          waiting:
                            type: array
                            items:
                              type: object
                              required:
                                - id
                                - username
                                - isVisitor
                              properties:
                                id:
                                  type: string
                                username:
                                  type: string
                                isVisitor:
                                  type: boolean
                              additionalProperties: false
                        additionalProperties: false
                        nullable: true
                    additionalProperties: false
                    nullable: true
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
    delete:
      summary: Take your vote back
      tags:
        - party
      description: Also for a party's visitors. Not for shared screens.
      parameters:
        - schema:
            type: string
            pattern: ^[1-9][0-9]{0,17}$
          in: path
          name: id
          required: true
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - party
                properties:
                  party:
                    type: object
                    required:
                      - id
                      - active
                      - host
                      - isAdmitted
                      - votedFor
                    properties:
                      id:
                        type: string
                      active:
                        type: boolean
                      host:
                        type: object
                        required:
                          - id
                          - username
                        properties:
                          id:
                            type: string
                          username:
                            type: string
                        additionalProperties: false
                      isAdmitted:
                        type: boolean
                      votedFor:
                        type: array
                        items:
                          type: string
                      hostDeviceName:
                        type: string
                      hostState:
                        type: string
                        enum:
                          - playing
                          - paused
                          - otherMusic
                          - away
                      people:
                        type: array
                        items:
                          type: object
                          required:
                            - id
                            - username
                            - isVisitor
                          properties:
                            id:
                              type: string
                            username:
                              type: string
                            isVisitor:
                              type: boolean
                          additionalProperties: false
                      peopleCount:
                        type: integer
                      playing:
                        type: object
                        required:
                          - id
                          - addedBy
                          - track
                          - positionMs
                          - levels
                        properties:
                          id:
                            type: string
                            nullable: true
                          addedBy:
                            type: object
                            required:
                              - id
                              - username
                            properties:
                              id:
                                type: string
                              username:
                                type: string
                            additionalProperties: false
                            nullable: true
                          track:
                            type: object
                            required:
                              - id
                              - title
                              - artistName
                              - albumTitle
                              - durationMs
                              - artworkUrl
                            properties:
                              id:
                                type: string
                              title:
                                type: string
                              artistName:
                                type: string
                              albumTitle:
                                type: string
                              durationMs:
                                type: integer
                              artworkUrl:
                                type: string
                                nullable: true
                            additionalProperties: false
                          positionMs:
                            type: integer
                          levels:
                            type: array
                            items:
                              type: integer
                        additionalProperties: false
                        nullable: true
                      queue:
                        type: array
                        items:
                          type: object
                          required:
                            - id
                            - addedBy
                            - track
                            - votes
                            - round
                          properties:
                            id:
                              type: string
                              nullable: true
                            addedBy:
                              type: object
                              required:
                                - id
                                - username
                              properties:
                                id:
                                  type: string
                                username:
                                  type: string
                              additionalProperties: false
                              nullable: true
                            track:
                              type: object
                              required:
                                - id
                                - title
                                - artistName
                                - albumTitle
                                - durationMs
                                - artworkUrl
                              properties:
                                id:
                                  type: string
                                title:
                                  type: string
                                artistName:
                                  type: string
                                albumTitle:
                                  type: string
                                durationMs:
                                  type: integer
                                artworkUrl:
                                  type: string
                                  nullable: true
                              additionalProperties: false
                            votes:
                              type: integer
                            round:
                              type: integer
                          additionalProperties: false
                      joinCode:
                        type: string
                      hostDeviceId:
                        type: string
                      tracks:
                        type: array
                        items:
                          $ref: "#/components/schemas/Track"
                      canSkip:
                        type: boolean
                      visitors:
                        type: object
                        required:
                          - link
                          - folderIds
                          - waiting
                        properties:
                          link:
                            type: string
                          folderIds:
                            type: array
                            items:
                              type: string
                          waiting:
                            type: array
                            items:
                              type: object
                              required:
                                - id
                                - username
                                - isVisitor
                              properties:
                                id:
                                  type: string
                                username:
                                  type: string
                                isVisitor:
                                  type: boolean
                              additionalProperties: false
                        additionalProperties: false
                        nullable: true
                    additionalProperties: false
                    nullable: true
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/party/skip:
    post:
      summary: As the host, skip from another device
      tags:
        - party
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - trackId
              properties:
                trackId:
                  type: string
                  pattern: ^[1-9][0-9]{0,17}$
              additionalProperties: false
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - party
                properties:
                  party:
                    type: object
                    required:
                      - id
                      - active
                      - host
                      - isAdmitted
                      - votedFor
                    properties:
                      id:
                        type: string
                      active:
                        type: boolean
                      host:
                        type: object
                        required:
                          - id
                          - username
                        properties:
                          id:
                            type: string
                          username:
                            type: string
                        additionalProperties: false
                      isAdmitted:
                        type: boolean
                      votedFor:
                        type: array
                        items:
                          type: string
                      hostDeviceName:
                        type: string
                      hostState:
                        type: string
                        enum:
                          - playing
                          - paused
                          - otherMusic
                          - away
                      people:
                        type: array
                        items:
                          type: object
                          required:
                            - id
                            - username
                            - isVisitor
                          properties:
                            id:
                              type: string
                            username:
                              type: string
                            isVisitor:
                              type: boolean
                          additionalProperties: false
                      peopleCount:
                        type: integer
                      playing:
                        type: object
                        required:
                          - id
                          - addedBy
                          - track
                          - positionMs
                          - levels
                        properties:
                          id:
                            type: string
                            nullable: true
                          addedBy:
                            type: object
                            required:
                              - id
                              - username
                            properties:
                              id:
                                type: string
                              username:
                                type: string
                            additionalProperties: false
                            nullable: true
                          track:
                            type: object
                            required:
                              - id
                              - title
                              - artistName
                              - albumTitle
                              - durationMs
                              - artworkUrl
                            properties:
                              id:
                                type: string
                              title:
                                type: string
                              artistName:
                                type: string
                              albumTitle:
                                type: string
                              durationMs:
                                type: integer
                              artworkUrl:
                                type: string
                                nullable: true
                            additionalProperties: false
                          positionMs:
                            type: integer
                          levels:
                            type: array
                            items:
                              type: integer
                        additionalProperties: false
                        nullable: true
                      queue:
                        type: array
                        items:
                          type: object
                          required:
                            - id
                            - addedBy
                            - track
                            - votes
                            - round
                          properties:
                            id:
                              type: string
                              nullable: true
                            addedBy:
                              type: object
                              required:
                                - id
                                - username
                              properties:
                                id:
                                  type: string
                                username:
                                  type: string
                              additionalProperties: false
                              nullable: true
                            track:
                              type: object
                              required:
                                - id
                                - title
                                - artistName
                                - albumTitle
                                - durationMs
                                - artworkUrl
                              properties:
                                id:
                                  type: string
                                title:
                                  type: string
                                artistName:
                                  type: string
                                albumTitle:
                                  type: string
                                durationMs:
                                  type: integer
                                artworkUrl:
                                  type: string
                                  nullable: true
                              additionalProperties: false
                            votes:
                              type: integer
                            round:
                              type: integer
                          additionalProperties: false
                      joinCode:
                        type: string
                      hostDeviceId:
                        type: string
                      tracks:
                        type: array
                        items:
                          $ref: "#/components/schemas/Track"
                      canSkip:
                        type: boolean
                      visitors:
                        type: object
                        required:
                          - link
                          - folderIds
                          - waiting
                        properties:
                          link:
                            type: string
                          folderIds:
                            type: array
                            items:
                              type: string
                          waiting:
                            type: array
                            items:
                              type: object
                              required:
                                - id
                                - username
                                - isVisitor
                              properties:
                                id:
                                  type: string
                                username:
                                  type: string
                                isVisitor:
                                  type: boolean
                              additionalProperties: false
                        additionalProperties: false
                        nullable: true
                    additionalProperties: false
                    nullable: true
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/party/playing:
    put:
      summary: As the host's device, say what is playing and what has played
      tags:
        - party
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: []
              properties:
                state:
                  type: string
                  enum:
                    - playing
                    - paused
                    - otherMusic
                  default: playing
                positionMs:
                  type: integer
                  minimum: 0
                  maximum: 604800000
                trackId:
                  type: string
                  pattern: ^[1-9][0-9]{0,17}$
                entryId:
                  type: string
                  pattern: ^[1-9][0-9]{0,17}$
                  nullable: true
                playedEntryIds:
                  type: array
                  items:
                    type: string
                    pattern: ^[1-9][0-9]{0,17}$
                  maxItems: 1000
              additionalProperties: false
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - party
                properties:
                  party:
                    type: object
                    required:
                      - id
                      - active
                      - host
                      - isAdmitted
                      - votedFor
                    properties:
                      id:
                        type: string
                      active:
                        type: boolean
                      host:
                        type: object
                        required:
                          - id
                          - username
                        properties:
                          id:
                            type: string
                          username:
                            type: string
                        additionalProperties: false
                      isAdmitted:
                        type: boolean
                      votedFor:
                        type: array
                        items:
                          type: string
                      hostDeviceName:
                        type: string
                      hostState:
                        type: string
                        enum:
                          - playing
                          - paused
                          - otherMusic
                          - away
                      people:
                        type: array
                        items:
                          type: object
                          required:
                            - id
                            - username
                            - isVisitor
                          properties:
                            id:
                              type: string
                            username:
                              type: string
                            isVisitor:
                              type: boolean
                          additionalProperties: false
                      peopleCount:
                        type: integer
                      playing:
                        type: object
                        required:
                          - id
                          - addedBy
                          - track
                          - positionMs
                          - levels
                        properties:
                          id:
                            type: string
                            nullable: true
                          addedBy:
                            type: object
                            required:
                              - id
                              - username
                            properties:
                              id:
                                type: string
                              username:
                                type: string
                            additionalProperties: false
                            nullable: true
                          track:
                            type: object
                            required:
                              - id
                              - title
                              - artistName
                              - albumTitle
                              - durationMs
                              - artworkUrl
                            properties:
                              id:
                                type: string
                              title:
                                type: string
                              artistName:
                                type: string
                              albumTitle:
                                type: string
                              durationMs:
                                type: integer
                              artworkUrl:
                                type: string
                                nullable: true
                            additionalProperties: false
                          positionMs:
                            type: integer
                          levels:
                            type: array
                            items:
                              type: integer
                        additionalProperties: false
                        nullable: true
                      queue:
                        type: array
                        items:
                          type: object
                          required:
                            - id
                            - addedBy
                            - track
                            - votes
                            - round
                          properties:
                            id:
                              type: string
                              nullable: true
                            addedBy:
                              type: object
                              required:
                                - id
                                - username
                              properties:
                                id:
                                  type: string
                                username:
                                  type: string
                              additionalProperties: false
                              nullable: true
                            track:
                              type: object
                              required:
                                - id
                                - title
                                - artistName
                                - albumTitle
                                - durationMs
                                - artworkUrl
                              properties:
                                id:
                                  type: string
                                title:
                                  type: string
                                artistName:
                                  type: string
                                albumTitle:
                                  type: string
                                durationMs:
                                  type: integer
                                artworkUrl:
                                  type: string
                                  nullable: true
                              additionalProperties: false
                            votes:
                              type: integer
                            round:
                              type: integer
                          additionalProperties: false
                      joinCode:
                        type: string
                      hostDeviceId:
                        type: string
                      tracks:
                        type: array
                        items:
                          $ref: "#/components/schemas/Track"
                      canSkip:
                        type: boolean
                      visitors:
                        type: object
                        required:
                          - link
                          - folderIds
                          - waiting
                        properties:
                          link:
                            type: string
                          folderIds:
                            type: array
                            items:
                              type: string
                          waiting:
                            type: array
                            items:
                              type: object
                              required:
                                - id
                                - username
                                - isVisitor
                              properties:
                                id:
                                  type: string
                                username:
                                  type: string
                                isVisitor:
                                  type: boolean
                              additionalProperties: false
                        additionalProperties: false
                        nullable: true
                    additionalProperties: false
                    nullable: true
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/party/tracks:
    get:
      summary: Find tracks to add to a party or, with no words, get ideas
      tags:
        - party
      description: Also for a party's visitors.
      parameters:
        - schema:
            type: string
            maxLength: 200
          in: query
          name: q
          required: false
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - tracks
                properties:
                  tracks:
                    type: array
                    items:
                      type: object
                      required:
                        - id
                        - title
                        - artistName
                        - albumTitle
                        - durationMs
                        - artworkUrl
                      properties:
                        id:
                          type: string
                        title:
                          type: string
                        artistName:
                          type: string
                        albumTitle:
                          type: string
                        durationMs:
                          type: integer
                        artworkUrl:
                          type: string
                          nullable: true
                      additionalProperties: false
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/auth/visit/check:
    post:
      summary: Say whose party a visitors' link leads to, or why it does not
      tags:
        - auth
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - link
              properties:
                link:
                  type: string
                  maxLength: 1000
                formerPass:
                  type: string
                  maxLength: 1000
                  default: ""
              additionalProperties: false
      security: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - hostName
                  - joinCode
                  - isFull
                properties:
                  hostName:
                    type: string
                  joinCode:
                    type: string
                  isFull:
                    type: boolean
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/auth/visit:
    post:
      summary: Sign in to one party as a visitor
      tags:
        - auth
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - link
                - name
              properties:
                link:
                  type: string
                  maxLength: 1000
                name:
                  type: string
                  maxLength: 1000
                formerPass:
                  type: string
                  maxLength: 1000
                  default: ""
              additionalProperties: false
      parameters:
        - schema:
            type: string
            minLength: 16
            maxLength: 200
          in: header
          name: idempotency-key
          required: false
          description: A random value that makes the request safe to send again
      security: []
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/NewSession"
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/party/folders:
    get:
      summary: List the music folders that you could open to visitors
      tags:
        - party
      description: Not for guests or shared screens.
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                  - total
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      required:
                        - id
                        - name
                        - trackCount
                      properties:
                        id:
                          type: string
                        name:
                          type: string
                        trackCount:
                          type: integer
                      additionalProperties: false
                  nextCursor:
                    type: string
                    nullable: true
                  total:
                    type: integer
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/party/visitors:
    put:
      summary: As the host, let visitors in, or change their folders
      tags:
        - party
      description: Not for guests or shared screens.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - folderIds
              properties:
                folderIds:
                  type: array
                  items:
                    type: string
                    pattern: ^[1-9][0-9]{0,17}$
                  uniqueItems: true
                  maxItems: 1000
                  minItems: 1
              additionalProperties: false
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - party
                properties:
                  party:
                    type: object
                    required:
                      - id
                      - active
                      - host
                      - isAdmitted
                      - votedFor
                    properties:
                      id:
                        type: string
                      active:
                        type: boolean
                      host:
                        type: object
                        required:
                          - id
                          - username
                        properties:
                          id:
                            type: string
                          username:
                            type: string
                        additionalProperties: false
                      isAdmitted:
                        type: boolean
                      votedFor:
                        type: array
                        items:
                          type: string
                      hostDeviceName:
                        type: string
                      hostState:
                        type: string
                        enum:
                          - playing
                          - paused
                          - otherMusic
                          - away
                      people:
                        type: array
                        items:
                          type: object
                          required:
                            - id
                            - username
                            - isVisitor
                          properties:
                            id:
                              type: string
                            username:
                              type: string
                            isVisitor:
                              type: boolean
                          additionalProperties: false
                      peopleCount:
                        type: integer
                      playing:
                        type: object
                        required:
                          - id
                          - addedBy
                          - track
                          - positionMs
                          - levels
                        properties:
                          id:
                            type: string
                            nullable: true
                          addedBy:
                            type: object
                            required:
                              - id
                              - username
                            properties:
                              id:
                                type: string
                              username:
                                type: string
                            additionalProperties: false
                            nullable: true
                          track:
                            type: object
                            required:
                              - id
                              - title
                              - artistName
                              - albumTitle
                              - durationMs
                              - artworkUrl
                            properties:
                              id:
                                type: string
                              title:
                                type: string
                              artistName:
                                type: string
                              albumTitle:
                                type: string
                              durationMs:
                                type: integer
                              artworkUrl:
                                type: string
                                nullable: true
                            additionalProperties: false
                          positionMs:
                            type: integer
                          levels:
                            type: array
                            items:
                              type: integer
                        additionalProperties: false
                        nullable: true
                      queue:
                        type: array
                        items:
                          type: object
                          required:
                            - id
                            - addedBy
                            - track
                            - votes
                            - round
                          properties:
                            id:
                              type: string
                              nullable: true
                            addedBy:
                              type: object
                              required:
                                - id
                                - username
                              properties:
                                id:
                                  type: string
                                username:
                                  type: string
                              additionalProperties: false
                              nullable: true
                            track:
                              type: object
                              required:
                                - id
                                - title
                                - artistName
                                - albumTitle
                                - durationMs
                                - artworkUrl
                              properties:
                                id:
                                  type: string
                                title:
                                  type: string
                                artistName:
                                  type: string
                                albumTitle:
                                  type: string
                                durationMs:
                                  type: integer
                                artworkUrl:
                                  type: string
                                  nullable: true
                              additionalProperties: false
                            votes:
                              type: integer
                            round:
                              type: integer
                          additionalProperties: false
                      joinCode:
                        type: string
                      hostDeviceId:
                        type: string
                      tracks:
                        type: array
                        items:
                          $ref: "#/components/schemas/Track"
                      canSkip:
                        type: boolean
                      visitors:
                        type: object
                        required:
                          - link
                          - folderIds
                          - waiting
                        properties:
                          link:
                            type: string
                          folderIds:
                            type: array
                            items:
                              type: string
                          waiting:
                            type: array
                            items:
                              type: object
                              required:
                                - id
                                - username
                                - isVisitor
                              properties:
                                id:
                                  type: string
                                username:
                                  type: string
                                isVisitor:
                                  type: boolean
                              additionalProperties: false
                        additionalProperties: false
                        nullable: true
                    additionalProperties: false
                    nullable: true
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
    delete:
      summary: As the host, end the visitors' link and all their passes
      tags:
        - party
      description: Not for guests or shared screens.
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - party
                properties:
                  party:
                    type: object
                    required:
                      - id
                      - active
                      - host
                      - isAdmitted
                      - votedFor
                    properties:
                      id:
                        type: string
                      active:
                        type: boolean
                      host:
                        type: object
                        required:
                          - id
                          - username
                        properties:
                          id:
                            type: string
                          username:
                            type: string
                        additionalProperties: false
                      isAdmitted:
                        type: boolean
                      votedFor:
                        type: array
                        items:
                          type: string
                      hostDeviceName:
                        type: string
                      hostState:
                        type: string
                        enum:
                          - playing
                          - paused
                          - otherMusic
                          - away
                      people:
                        type: array
                        items:
                          type: object
                          required:
                            - id
                            - username
                            - isVisitor
                          properties:
                            id:
                              type: string
                            username:
                              type: string
                            isVisitor:
                              type: boolean
                          additionalProperties: false
                      peopleCount:
                        type: integer
                      playing:
                        type: object
                        required:
                          - id
                          - addedBy
                          - track
                          - positionMs
                          - levels
                        properties:
                          id:
                            type: string
                            nullable: true
                          addedBy:
                            type: object
                            required:
                              - id
                              - username
                            properties:
                              id:
                                type: string
                              username:
                                type: string
                            additionalProperties: false
                            nullable: true
                          track:
                            type: object
                            required:
                              - id
                              - title
                              - artistName
                              - albumTitle
                              - durationMs
                              - artworkUrl
                            properties:
                              id:
                                type: string
                              title:
                                type: string
                              artistName:
                                type: string
                              albumTitle:
                                type: string
                              durationMs:
                                type: integer
                              artworkUrl:
                                type: string
                                nullable: true
                            additionalProperties: false
                          positionMs:
                            type: integer
                          levels:
                            type: array
                            items:
                              type: integer
                        additionalProperties: false
                        nullable: true
                      queue:
                        type: array
                        items:
                          type: object
                          required:
                            - id
                            - addedBy
                            - track
                            - votes
                            - round
                          properties:
                            id:
                              type: string
                              nullable: true
                            addedBy:
                              type: object
                              required:
                                - id
                                - username
                              properties:
                                id:
                                  type: string
                                username:
                                  type: string
                              additionalProperties: false
                              nullable: true
                            track:
                              type: object
                              required:
                                - id
                                - title
                                - artistName
                                - albumTitle
                                - durationMs
                                - artworkUrl
                              properties:
                                id:
                                  type: string
                                title:
                                  type: string
                                artistName:
                                  type: string
                                albumTitle:
                                  type: string
                                durationMs:
                                  type: integer
                                artworkUrl:
                                  type: string
                                  nullable: true
                              additionalProperties: false
                            votes:
                              type: integer
                            round:
                              type: integer
                          additionalProperties: false
                      joinCode:
                        type: string
                      hostDeviceId:
                        type: string
                      tracks:
                        type: array
                        items:
                          $ref: "#/components/schemas/Track"
                      canSkip:
                        type: boolean
                      visitors:
                        type: object
                        required:
                          - link
                          - folderIds
                          - waiting
                        properties:
                          link:
                            type: string
                          folderIds:
                            type: array
                            items:
                              type: string
                          waiting:
                            type: array
                            items:
                              type: object
                              required:
                                - id
                                - username
                                - isVisitor
                              properties:
                                id:
                                  type: string
                                username:
                                  type: string
                                isVisitor:
                                  type: boolean
                              additionalProperties: false
                        additionalProperties: false
                        nullable: true
                    additionalProperties: false
                    nullable: true
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/party/people/{id}/admit:
    post:
      summary: As the host, let a waiting visitor in
      tags:
        - party
      description: Not for guests or shared screens.
      parameters:
        - schema:
            type: string
            pattern: ^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$
          in: path
          name: id
          required: true
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - party
                properties:
                  party:
                    type: object
                    required:
                      - id
                      - active
                      - host
                      - isAdmitted
                      - votedFor
                    properties:
                      id:
                        type: string
                      active:
                        type: boolean
                      host:
                        type: object
                        required:
                          - id
                          - username
                        properties:
                          id:
                            type: string
                          username:
                            type: string
                        additionalProperties: false
                      isAdmitted:
                        type: boolean
                      votedFor:
                        type: array
                        items:
                          type: string
                      hostDeviceName:
                        type: string
                      hostState:
                        type: string
                        enum:
                          - playing
                          - paused
                          - otherMusic
                          - away
                      people:
                        type: array
                        items:
                          type: object
                          required:
                            - id
                            - username
                            - isVisitor
                          properties:
                            id:
                              type: string
                            username:
                              type: string
                            isVisitor:
                              type: boolean
                          additionalProperties: false
                      peopleCount:
                        type: integer
                      playing:
                        type: object
                        required:
                          - id
                          - addedBy
                          - track
                          - positionMs
                          - levels
                        properties:
                          id:
                            type: string
                            nullable: true
                          addedBy:
                            type: object
                            required:
                              - id
                              - username
                            properties:
                              id:
                                type: string
                              username:
                                type: string
                            additionalProperties: false
                            nullable: true
                          track:
                            type: object
                            required:
                              - id
                              - title
                              - artistName
                              - albumTitle
                              - durationMs
                              - artworkUrl
                            properties:
                              id:
                                type: string
                              title:
                                type: string
                              artistName:
                                type: string
                              albumTitle:
                                type: string
                              durationMs:
                                type: integer
                              artworkUrl:
                                type: string
                                nullable: true
                            additionalProperties: false
                          positionMs:
                            type: integer
                          levels:
                            type: array
                            items:
                              type: integer
                        additionalProperties: false
                        nullable: true
                      queue:
                        type: array
                        items:
                          type: object
                          required:
                            - id
                            - addedBy
                            - track
                            - votes
                            - round
                          properties:
                            id:
                              type: string
                              nullable: true
                            addedBy:
                              type: object
                              required:
                                - id
                                - username
                              properties:
                                id:
                                  type: string
                                username:
                                  type: string
                              additionalProperties: false
                              nullable: true
                            track:
                              type: object
                              required:
                                - id
                                - title
                                - artistName
                                - albumTitle
                                - durationMs
                                - artworkUrl
                              properties:
                                id:
                                  type: string
                                title:
                                  type: string
                                artistName:
                                  type: string
                                albumTitle:
                                  type: string
                                durationMs:
                                  type: integer
                                artworkUrl:
                                  type: string
                                  nullable: true
                              additionalProperties: false
                            votes:
                              type: integer
                            round:
                              type: integer
                          additionalProperties: false
                      joinCode:
                        type: string
                      hostDeviceId:
                        type: string
                      tracks:
                        type: array
                        items:
                          $ref: "#/components/schemas/Track"
                      canSkip:
                        type: boolean
                      visitors:
                        type: object
                        required:
                          - link
                          - folderIds
                          - waiting
                        properties:
                          link:
                            type: string
                          folderIds:
                            type: array
                            items:
                              type: string
                          waiting:
                            type: array
                            items:
                              type: object
                              required:
                                - id
                                - username
                                - isVisitor
                              properties:
                                id:
                                  type: string
                                username:
                                  type: string
                                isVisitor:
                                  type: boolean
                              additionalProperties: false
                        additionalProperties: false
                        nullable: true
                    additionalProperties: false
                    nullable: true
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/speaker-links/{token}/track.{extension}:
    get: &a3
      summary: The sound of the one track that a speaker was sent
      tags:
        - speaker-links
      parameters:
        - schema:
            type: string
            pattern: ^[0-9a-f]{32}$
          in: path
          name: token
          required: true
        - schema:
            type: string
            maxLength: 10
          in: path
          name: extension
          required: true
      security: []
      responses:
        2XX:
          description: Default Response
          content:
            application/json:
              schema:
                type: string
                format: binary
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
    head: *a3
  /api/speaker-links/{token}/cover.jpg:
    get:
      summary: The cover of the one track that a speaker was sent
      tags:
        - speaker-links
      parameters:
        - schema:
            type: string
            pattern: ^[0-9a-f]{32}$
          in: path
          name: token
          required: true
      security: []
      responses:
        2XX:
          description: Default Response
          content:
            application/json:
              schema:
                type: string
                format: binary
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/speakers:
    get:
      summary: List the speakers that have just answered, and look for more
      tags:
        - speakers
      description: Not for guests.
      parameters:
        - schema:
            type: integer
            minimum: 1
            maximum: 1000
            default: 100
          in: query
          name: limit
          required: false
        - schema:
            type: string
            pattern: ^[0-9]{1,9}$
          in: query
          name: cursor
          required: false
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                  - total
                  - searches
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      required:
                        - id
                        - name
                        - model
                        - inUse
                      properties:
                        id:
                          type: string
                          pattern: ^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$
                        name:
                          type: string
                        model:
                          type: string
                        inUse:
                          type: boolean
                      additionalProperties: false
                  nextCursor:
                    type: string
                    nullable: true
                  total:
                    type: integer
                  searches:
                    type: boolean
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/casts:
    post:
      summary: Take a speaker for this device, from whoever has it
      tags:
        - casts
      description: Not for guests.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - speakerId
              properties:
                speakerId:
                  type: string
                  pattern: ^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$
              additionalProperties: false
      responses:
        "201":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - id
                  - wish
                properties:
                  id:
                    type: string
                    pattern: ^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$
                  wish:
                    type: object
                    required:
                      - revision
                      - fromIndex
                      - trackIds
                    properties:
                      revision:
                        type: integer
                        minimum: 0
                        maximum: 2147483647
                      fromIndex:
                        type: integer
                        minimum: 0
                        maximum: 2147483647
                      trackIds:
                        type: array
                        items:
                          type: string
                          pattern: ^[1-9][0-9]{0,17}$
                        maxItems: 5000
                      waveSessionIds:
                        type: array
                        items:
                          type: string
                          maxLength: 100
                          nullable: true
                        maxItems: 5000
                      loops:
                        type: boolean
                      normalization:
                        type: string
                        enum:
                          - off
                          - track
                          - album
                      load:
                        type: object
                        required:
                          - revision
                          - positionMs
                        properties:
                          revision:
                            type: integer
                            minimum: 0
                            maximum: 2147483647
                          positionMs:
                            type: integer
                            minimum: 0
                            maximum: 2147483647
                          runId:
                            type: string
                            maxLength: 64
                            description: With it, the server records each finish, under the id `runId/index`
                          listening:
                            type: object
                            required:
                              - fromMs
                              - spans
                            properties:
                              fromMs:
                                type: number
                              spans:
                                type: array
                                items:
                                  type: array
                                  items:
                                    type: number
                                  minItems: 2
                                  maxItems: 2
                            additionalProperties: false
                        additionalProperties: false
                      seek:
                        type: object
                        required:
                          - revision
                          - index
                          - positionMs
                        properties:
                          revision:
                            type: integer
                            minimum: 0
                            maximum: 2147483647
                          index:
                            type: integer
                            minimum: 0
                            maximum: 2147483647
                          positionMs:
                            type: integer
                            minimum: 0
                            maximum: 2147483647
                        additionalProperties: false
                      sound:
                        type: object
                        required:
                          - revision
                          - wanted
                        properties:
                          revision:
                            type: integer
                            minimum: 0
                            maximum: 2147483647
                          wanted:
                            type: boolean
                        additionalProperties: false
                      volume:
                        type: object
                        required:
                          - revision
                          - percent
                          - muted
                        properties:
                          revision:
                            type: integer
                            minimum: 0
                            maximum: 2147483647
                          percent:
                            type: integer
                            minimum: 0
                            maximum: 100
                          muted:
                            type: boolean
                        additionalProperties: false
                      pauseInMs:
                        type: integer
                        minimum: 0
                        maximum: 2147483647
                    additionalProperties: false
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/casts/{id}:
    get:
      summary: Learn what the speaker has played, and where it is
      tags:
        - casts
      description: Not for guests.
      parameters:
        - schema:
            type: string
            pattern: ^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$
          in: path
          name: id
          required: true
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - revision
                  - run
                  - state
                  - plays
                  - silentMs
                  - volume
                  - ending
                properties:
                  revision:
                    type: integer
                  run:
                    type: integer
                  state:
                    type: string
                    enum:
                      - loading
                      - playing
                      - paused
                  plays:
                    type: array
                    items:
                      type: object
                      required:
                        - index
                        - trackId
                        - positionMs
                        - outcome
                      properties:
                        index:
                          type: integer
                        trackId:
                          type: string
                          pattern: ^[1-9][0-9]{0,17}$
                        positionMs:
                          type: integer
                        outcome:
                          type: string
                          enum:
                            - ended
                            - failed
                            - null
                          nullable: true
                        isRecorded:
                          type: boolean
                      additionalProperties: false
                  silentMs:
                    type: integer
                  volume:
                    type: object
                    required:
                      - percent
                      - muted
                    properties:
                      percent:
                        type: integer
                        minimum: 0
                        maximum: 100
                      muted:
                        type: boolean
                    additionalProperties: false
                    nullable: true
                  ending:
                    type: string
                    enum:
                      - left
                      - taken
                      - vanished
                      - stopped
                      - idle
                      - null
                    nullable: true
                  added:
                    type: object
                    required:
                      - fromIndex
                      - items
                      - place
                    properties:
                      fromIndex:
                        type: integer
                      items:
                        type: array
                        items:
                          type: object
                          required:
                            - index
                            - track
                          properties:
                            index:
                              type: integer
                            track:
                              $ref: "#/components/schemas/Track"
                            waveSessionId:
                              type: string
                            round:
                              type: integer
                            key:
                              type: string
                          additionalProperties: false
                      place:
                        type: object
                        required: []
                        properties:
                          waveId:
                            type: string
                            pattern: ^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$
                            nullable: true
                          cursor:
                            type: string
                            pattern: ^[1-9][0-9]{0,17}$
                            nullable: true
                          droppedIds:
                            type: array
                            items:
                              type: string
                              pattern: ^[1-9][0-9]{0,17}$
                            maxItems: 50
                          round:
                            type: integer
                          after:
                            type: string
                            pattern: ^[0-9]{1,18}(#[0-9]{1,6})?$
                            nullable: true
                          isAtEnd:
                            type: boolean
                        additionalProperties: false
                    additionalProperties: false
                    description: What the server has taken from the feed by itself, and the feed's
                      place behind that
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
    put:
      summary: Say what the speaker is to play
      tags:
        - casts
      description: Not for guests.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - revision
                - fromIndex
                - trackIds
              properties:
                revision:
                  type: integer
                  minimum: 0
                  maximum: 2147483647
                fromIndex:
                  type: integer
                  minimum: 0
                  maximum: 2147483647
                trackIds:
                  type: array
                  items:
                    type: string
                    pattern: ^[1-9][0-9]{0,17}$
                  maxItems: 5000
                waveSessionIds:
                  type: array
                  items:
                    type: string
                    maxLength: 100
                    nullable: true
                  maxItems: 5000
                loops:
                  type: boolean
                feed:
                  type: object
                  required: []
                  properties:
                    wave:
                      type: object
                      required:
                        - settings
                      properties:
                        settings:
                          type: object
                          required: []
                          properties:
                            mood:
                              type: string
                              enum:
                                - any
                                - calm
                                - upbeat
                                - melancholic
                                - energetic
                              default: any
                            activity:
                              type: string
                              enum:
                                - any
                                - work
                                - road
                                - workout
                                - sleep
                                - party
                              default: any
                            character:
                              type: string
                              enum:
                                - mixed
                                - familiar
                                - discover
                                - popular-in-library
                              default: mixed
                            rules:
                              type: object
                              additionalProperties: true
                              description: What the wave never leaves, in the shape of an .nsp file
                              nullable: true
                          additionalProperties: false
                        seed:
                          type: object
                          required:
                            - kind
                          properties:
                            kind:
                              type: string
                              enum:
                                - track
                                - album
                                - artist
                                - queue
                            id:
                              type: string
                              pattern: ^[1-9][0-9]{0,17}$
                            trackIds:
                              type: array
                              items:
                                type: string
                                pattern: ^[1-9][0-9]{0,17}$
                              maxItems: 100
                          additionalProperties: false
                          anyOf:
                            - properties:
                                kind:
                                  type: string
                                  enum:
                                    - track
                                    - album
                                    - artist
                              required:
                                - id
                            - properties:
                                kind:
                                  type: string
                                  enum:
                                    - queue
                              required:
                                - trackIds
                          nullable: true
                        waveId:
                          type: string
                          pattern: ^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$
                          nullable: true
                        cursor:
                          type: string
                          pattern: ^[1-9][0-9]{0,17}$
                          nullable: true
                        droppedIds:
                          type: array
                          items:
                            type: string
                            pattern: ^[1-9][0-9]{0,17}$
                          maxItems: 50
                      additionalProperties: false
                    list:
                      type: object
                      required:
                        - list
                        - seed
                        - round
                        - after
                        - omitted
                      properties:
                        list:
                          type: object
                          required: []
                          properties:
                            rules:
                              type: string
                              description: JSON in the shape of an .nsp file, such as
                                {"all":[{"is":{"genre":"Jazz"}}]}
                            genre:
                              type: string
                              maxLength: 1000
                            composer:
                              type: string
                              maxLength: 1000
                            work:
                              type: string
                              maxLength: 1000
                            artistId:
                              type: string
                              pattern: ^[1-9][0-9]{0,17}$
                            musicFolderId:
                              type: string
                              pattern: ^[1-9][0-9]{0,17}$
                            directory:
                              type: string
                              maxLength: 4096
                              description: "With musicFolderId: a directory in it, such as Kiln/Arcades"
                            deep:
                              type: boolean
                              description: "With musicFolderId: also the tracks in directories beneath"
                            liked:
                              type: boolean
                            minRating:
                              type: integer
                              minimum: 20
                              maximum: 100
                              multipleOf: 20
                              description: 20 for each star
                            played:
                              type: boolean
                            seed:
                              type: integer
                              minimum: 0
                              maximum: 2147483647
                              default: 0
                            sort:
                              type: string
                              enum:
                                - title
                                - artist
                                - album
                                - year
                                - added
                                - path
                                - length
                                - liked
                                - rating
                                - played
                                - plays
                                - shuffle
                                - rules
                            reverse:
                              type: boolean
                            playlistId:
                              type: string
                              pattern: ^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$
                          additionalProperties: false
                          description: A playlist, or a query of GET /tracks
                        seed:
                          type: integer
                          minimum: 0
                          maximum: 2147483647
                          nullable: true
                        round:
                          type: integer
                        after:
                          type: string
                          pattern: ^[0-9]{1,18}(#[0-9]{1,6})?$
                          nullable: true
                        omitted:
                          type: array
                          items:
                            type: object
                            required:
                              - key
                            properties:
                              key:
                                type: string
                                pattern: ^[0-9]{1,18}(#[0-9]{1,6})?$
                              round:
                                type: integer
                            additionalProperties: false
                        first:
                          type: object
                          required:
                            - round
                            - after
                          properties:
                            round:
                              type: integer
                            after:
                              type: string
                              pattern: ^[0-9]{1,18}(#[0-9]{1,6})?$
                              nullable: true
                          additionalProperties: false
                          nullable: true
                        isAtEnd:
                          type: boolean
                        repeats:
                          type: boolean
                        carriesOn:
                          type: boolean
                          description: A wave follows its end
                      additionalProperties: false
                  additionalProperties: false
                  maxProperties: 1
                normalization:
                  type: string
                  enum:
                    - off
                    - track
                    - album
                load:
                  type: object
                  required:
                    - revision
                    - positionMs
                  properties:
                    revision:
                      type: integer
                      minimum: 0
                      maximum: 2147483647
                    positionMs:
                      type: integer
                      minimum: 0
                      maximum: 2147483647
                    runId:
                      type: string
                      maxLength: 64
                      description: With it, the server records each finish, under the id `runId/index`
                    listening:
                      type: object
                      required:
                        - fromMs
                        - spans
                      properties:
                        fromMs:
                          type: number
                        spans:
                          type: array
                          items:
                            type: array
                            items:
                              type: number
                            minItems: 2
                            maxItems: 2
                      additionalProperties: false
                  additionalProperties: false
                seek:
                  type: object
                  required:
                    - revision
                    - index
                    - positionMs
                  properties:
                    revision:
                      type: integer
                      minimum: 0
                      maximum: 2147483647
                    index:
                      type: integer
                      minimum: 0
                      maximum: 2147483647
                    positionMs:
                      type: integer
                      minimum: 0
                      maximum: 2147483647
                  additionalProperties: false
                sound:
                  type: object
                  required:
                    - revision
                    - wanted
                  properties:
                    revision:
                      type: integer
                      minimum: 0
                      maximum: 2147483647
                    wanted:
                      type: boolean
                  additionalProperties: false
                volume:
                  type: object
                  required:
                    - revision
                    - percent
                    - muted
                  properties:
                    revision:
                      type: integer
                      minimum: 0
                      maximum: 2147483647
                    percent:
                      type: integer
                      minimum: 0
                      maximum: 100
                    muted:
                      type: boolean
                  additionalProperties: false
                pauseInMs:
                  type: integer
                  minimum: 0
                  maximum: 2147483647
              additionalProperties: false
      parameters:
        - schema:
            type: string
            pattern: ^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$
          in: path
          name: id
          required: true
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - revision
                  - run
                  - state
                  - plays
                  - silentMs
                  - volume
                  - ending
                properties:
                  revision:
                    type: integer
                  run:
                    type: integer
                  state:
                    type: string
                    enum:
                      - loading
                      - playing
                      - paused
                  plays:
                    type: array
                    items:
                      type: object
                      required:
                        - index
                        - trackId
                        - positionMs
                        - outcome
                      properties:
                        index:
                          type: integer
                        trackId:
                          type: string
                          pattern: ^[1-9][0-9]{0,17}$
                        positionMs:
                          type: integer
                        outcome:
                          type: string
                          enum:
                            - ended
                            - failed
                            - null
                          nullable: true
                        isRecorded:
                          type: boolean
                      additionalProperties: false
                  silentMs:
                    type: integer
                  volume:
                    type: object
                    required:
                      - percent
                      - muted
                    properties:
                      percent:
                        type: integer
                        minimum: 0
                        maximum: 100
                      muted:
                        type: boolean
                    additionalProperties: false
                    nullable: true
                  ending:
                    type: string
                    enum:
                      - left
                      - taken
                      - vanished
                      - stopped
                      - idle
                      - null
                    nullable: true
                  added:
                    type: object
                    required:
                      - fromIndex
                      - items
                      - place
                    properties:
                      fromIndex:
                        type: integer
                      items:
                        type: array
                        items:
                          type: object
                          required:
                            - index
                            - track
                          properties:
                            index:
                              type: integer
                            track:
                              $ref: "#/components/schemas/Track"
                            waveSessionId:
                              type: string
                            round:
                              type: integer
                            key:
                              type: string
                          additionalProperties: false
                      place:
                        type: object
                        required: []
                        properties:
                          waveId:
                            type: string
                            pattern: ^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$
                            nullable: true
                          cursor:
                            type: string
                            pattern: ^[1-9][0-9]{0,17}$
                            nullable: true
                          droppedIds:
                            type: array
                            items:
                              type: string
                              pattern: ^[1-9][0-9]{0,17}$
                            maxItems: 50
                          round:
                            type: integer
                          after:
                            type: string
                            pattern: ^[0-9]{1,18}(#[0-9]{1,6})?$
                            nullable: true
                          isAtEnd:
                            type: boolean
                        additionalProperties: false
                    additionalProperties: false
                    description: What the server has taken from the feed by itself, and the feed's
                      place behind that
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
    delete:
      summary: Stop the speaker and let go of it
      tags:
        - casts
      description: Not for guests.
      parameters:
        - schema:
            type: string
            pattern: ^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$
          in: path
          name: id
          required: true
      responses:
        "204":
          description: Default Response
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/casts/{id}/rejoin:
    post:
      summary: Take up a cast after the app has restarted, under a new id
      tags:
        - casts
      description: Not for guests.
      parameters:
        - schema:
            type: string
            pattern: ^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$
          in: path
          name: id
          required: true
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - id
                  - wish
                properties:
                  id:
                    type: string
                    pattern: ^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$
                  wish:
                    type: object
                    required:
                      - revision
                      - fromIndex
                      - trackIds
                    properties:
                      revision:
                        type: integer
                        minimum: 0
                        maximum: 2147483647
                      fromIndex:
                        type: integer
                        minimum: 0
                        maximum: 2147483647
                      trackIds:
                        type: array
                        items:
                          type: string
                          pattern: ^[1-9][0-9]{0,17}$
                        maxItems: 5000
                      waveSessionIds:
                        type: array
                        items:
                          type: string
                          maxLength: 100
                          nullable: true
                        maxItems: 5000
                      loops:
                        type: boolean
                      normalization:
                        type: string
                        enum:
                          - off
                          - track
                          - album
                      load:
                        type: object
                        required:
                          - revision
                          - positionMs
                        properties:
                          revision:
                            type: integer
                            minimum: 0
                            maximum: 2147483647
                          positionMs:
                            type: integer
                            minimum: 0
                            maximum: 2147483647
                          runId:
                            type: string
                            maxLength: 64
                            description: With it, the server records each finish, under the id `runId/index`
                          listening:
                            type: object
                            required:
                              - fromMs
                              - spans
                            properties:
                              fromMs:
                                type: number
                              spans:
                                type: array
                                items:
                                  type: array
                                  items:
                                    type: number
                                  minItems: 2
                                  maxItems: 2
                            additionalProperties: false
                        additionalProperties: false
                      seek:
                        type: object
                        required:
                          - revision
                          - index
                          - positionMs
                        properties:
                          revision:
                            type: integer
                            minimum: 0
                            maximum: 2147483647
                          index:
                            type: integer
                            minimum: 0
                            maximum: 2147483647
                          positionMs:
                            type: integer
                            minimum: 0
                            maximum: 2147483647
                        additionalProperties: false
                      sound:
                        type: object
                        required:
                          - revision
                          - wanted
                        properties:
                          revision:
                            type: integer
                            minimum: 0
                            maximum: 2147483647
                          wanted:
                            type: boolean
                        additionalProperties: false
                      volume:
                        type: object
                        required:
                          - revision
                          - percent
                          - muted
                        properties:
                          revision:
                            type: integer
                            minimum: 0
                            maximum: 2147483647
                          percent:
                            type: integer
                            minimum: 0
                            maximum: 100
                          muted:
                            type: boolean
                        additionalProperties: false
                      pauseInMs:
                        type: integer
                        minimum: 0
                        maximum: 2147483647
                    additionalProperties: false
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/app-secrets:
    get:
      summary: List the Subsonic apps that you have made a secret for
      tags:
        - app-secrets
      description: Not for guests or shared screens.
      parameters:
        - schema:
            type: integer
            minimum: 1
            maximum: 1000
            default: 100
          in: query
          name: limit
          required: false
        - schema:
            type: string
            pattern: ^[0-9]{1,9}$
          in: query
          name: cursor
          required: false
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                  - total
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      required:
                        - id
                        - name
                        - createdAt
                        - lastUsedAt
                      properties:
                        id:
                          type: string
                        name:
                          type: string
                        createdAt:
                          type: string
                          format: date-time
                        lastUsedAt:
                          type: string
                          format: date-time
                          nullable: true
                      additionalProperties: false
                  nextCursor:
                    type: string
                    nullable: true
                  total:
                    type: integer
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
    post:
      summary: Make a secret for a Subsonic app. Only this answer shows it
      tags:
        - app-secrets
      description: Not for guests or shared screens.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - name
              properties:
                name:
                  type: string
                  maxLength: 60
                  pattern: \S
              additionalProperties: false
      parameters:
        - schema:
            type: string
            minLength: 16
            maxLength: 200
          in: header
          name: idempotency-key
          required: false
          description: A random value that makes the request safe to send again
      responses:
        "200":
          description: Default Response
          content:
            application/json:
              schema:
                type: object
                required:
                  - id
                  - name
                  - createdAt
                  - lastUsedAt
                  - secret
                properties:
                  id:
                    type: string
                  name:
                    type: string
                  createdAt:
                    type: string
                    format: date-time
                  lastUsedAt:
                    type: string
                    format: date-time
                    nullable: true
                  secret:
                    type: string
                additionalProperties: false
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
  /api/app-secrets/{id}:
    delete:
      summary: Revoke an app's secret
      tags:
        - app-secrets
      description: Not for guests or shared screens.
      parameters:
        - schema:
            type: string
            pattern: ^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$
          in: path
          name: id
          required: true
      responses:
        "204":
          description: Default Response
        4XX:
          description: Default Response
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refusal"
security:
  - token: []
