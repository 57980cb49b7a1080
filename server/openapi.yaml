# Generated from the route schemas by `npm run generate:api`. Do not edit.
openapi: 3.1.0
info:
  title: Pacewell API
  version: 1.0.0
  description: >-
    Money is integer cents, instants are ISO 8601 and calendar dates are
    YYYY-MM-DD in the program's time zone. A list is `{ items, nextCursor }`;
    pass `nextCursor` as `cursor` for the next page.


    An error is an RFC 9457 problem document with a stable `code`. Each
    operation lists its own codes. These can come from any operation:


    | Status | Code |

    | --- | --- |

    | 400 | MALFORMED_REQUEST |

    | 401 | UNAUTHORIZED |

    | 404 | NOT_FOUND, also for another client's record |

    | 413 | BODY_TOO_LARGE |

    | 415 | UNSUPPORTED_ENCODING |

    | 422 | VALIDATION_FAILED, with `errors` by field |

    | 429 | RATE_LIMITED, with a Retry-After header |

    | 500 | INTERNAL_ERROR |

    | 503 | PROGRAM_NOT_CONFIGURED |
components:
  securitySchemes:
    clientSession:
      type: http
      scheme: bearer
    staffKey:
      type: http
      scheme: bearer
  schemas:
    Account:
      type: object
      properties:
        clientId:
          type: string
          format: uuid
        balanceCents:
          type: integer
          description: Negative when the client is in credit.
        pastDueCents:
          type: integer
        currency:
          type: string
        nextDueDate:
          type:
            - string
            - "null"
          format: date
        compliance:
          type: string
          enum:
            - good
            - overdue
        nextBillingDate:
          type:
            - string
            - "null"
          format: date
          description: First day of the next billing cycle. Null before installation.
        cycleFeeCents:
          type: integer
          description: The monthly fee for all active devices.
      required:
        - clientId
        - balanceCents
        - pastDueCents
        - currency
        - nextDueDate
        - compliance
        - nextBillingDate
        - cycleFeeCents
    AccountDeletion:
      type: object
      properties:
        status:
          type: string
          enum:
            - none
            - pending
            - completed
        requestedAt:
          type:
            - string
            - "null"
          format: date-time
      required:
        - status
        - requestedAt
    AccountRecord:
      type: object
      properties:
        id:
          type: string
          format: uuid
        recordNo:
          type: string
        createdAt:
          type: string
          format: date-time
        expiresAt:
          type: string
          format: date-time
      required:
        - id
        - recordNo
        - createdAt
        - expiresAt
    Appointment:
      type: object
      properties:
        id:
          type: string
          format: uuid
        clientId:
          type: string
          format: uuid
        slotId:
          type: string
          format: uuid
        service:
          type: string
          enum:
            - installation
            - repair
            - removal
        status:
          type: string
          enum:
            - booked
            - checked_in
            - completed
            - cancelled
            - no_show
        startsAt:
          type: string
          format: date-time
        endsAt:
          type: string
          format: date-time
        changeDeadlineAt:
          type: string
          format: date-time
        checkInOpensAt:
          type: string
          format: date-time
        timeZoneLabel:
          type: string
        checkInCode:
          type:
            - string
            - "null"
          pattern: ^\d{6}$
        checkedInAt:
          type:
            - string
            - "null"
          format: date-time
        reminderChannels:
          type: array
          items:
            type: string
            enum:
              - email
              - sms
              - voice
          maxItems: 3
        reminderLeads:
          type: array
          items:
            anyOf:
              - type: number
                enum:
                  - 1440
              - type: number
                enum:
                  - 120
          maxItems: 2
          description: Minutes before the start.
        reminderPhone:
          type:
            - string
            - "null"
          description: The client's number. Null until the draft or profile has one.
        isSmsStopped:
          type: boolean
          description: Whether reminderPhone has replied STOP.
        centre:
          type: object
          properties:
            id:
              type: string
              format: uuid
            name:
              type: string
            phone:
              type: string
            addressText:
              type: string
            lat:
              type: number
            lng:
              type: number
          required:
            - id
            - name
            - phone
            - addressText
            - lat
            - lng
      required:
        - id
        - clientId
        - slotId
        - service
        - status
        - startsAt
        - endsAt
        - changeDeadlineAt
        - checkInOpensAt
        - timeZoneLabel
        - checkInCode
        - checkedInAt
        - reminderChannels
        - reminderLeads
        - reminderPhone
        - isSmsStopped
        - centre
      description: Every instant has the centre's UTC offset.
    AuditRecord:
      type: object
      properties:
        id:
          type: string
          format: uuid
        staffKeyId:
          type: string
          format: uuid
        staffKeyName:
          type: string
        operationId:
          type: string
        pathParameters:
          type: object
          additionalProperties:
            type: string
        fieldNames:
          type: array
          items:
            type: string
        outcome:
          type: string
          enum:
            - started
            - succeeded
            - failed
        createdAt:
          type: string
          format: date-time
      required:
        - id
        - staffKeyId
        - staffKeyName
        - operationId
        - pathParameters
        - fieldNames
        - outcome
        - createdAt
    Autopay:
      type: object
      properties:
        enabled:
          type: boolean
        methodId:
          type:
            - string
            - "null"
          format: uuid
        chargeDay:
          type:
            - integer
            - "null"
          minimum: 1
          maximum: 28
          description: Null until first turned on.
        nextRunDate:
          type:
            - string
            - "null"
          format: date
        nextRunAt:
          type:
            - string
            - "null"
          format: date-time
          description: The start of nextRunDate in the program's time zone.
        consentText:
          type: string
          description: Recorded when autopay is turned on or changed.
        consentedAt:
          type:
            - string
            - "null"
          format: date-time
        chargeDayOptions:
          type: array
          items:
            $ref: "#/components/schemas/ChargeDayOption"
          description: The next run that each charge day gives if it is saved today.
      required:
        - enabled
        - methodId
        - chargeDay
        - nextRunDate
        - nextRunAt
        - consentText
        - consentedAt
        - chargeDayOptions
    AutopayInput:
      oneOf:
        - type: object
          properties:
            enabled:
              type: boolean
              enum:
                - true
            methodId:
              type: string
              format: uuid
            chargeDay:
              type: integer
              minimum: 1
              maximum: 28
          required:
            - enabled
            - methodId
            - chargeDay
        - type: object
          properties:
            enabled:
              type: boolean
              enum:
                - false
          required:
            - enabled
    CardInput:
      type: object
      properties:
        number:
          type: string
          pattern: ^\d{12,19}$
        expMonth:
          type: integer
          minimum: 1
          maximum: 12
        expYear:
          type: integer
          minimum: 2000
          maximum: 2099
        cvc:
          type: string
          pattern: ^\d{3,4}$
        postalCode:
          type: string
          pattern: ^[A-Za-z0-9 -]{3,12}$
        isDefault:
          type: boolean
          description: The first card is always the default.
      required:
        - number
        - expMonth
        - expYear
        - cvc
    Centre:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 80
        lat:
          type: number
          minimum: -90
          maximum: 90
        lng:
          type: number
          minimum: -180
          maximum: 180
        addressText:
          type: string
          minLength: 1
          maxLength: 200
        phone:
          type: string
        timeZone:
          type: string
          minLength: 1
          maxLength: 64
        hoursJson:
          type: object
          properties:
            mon:
              $ref: "#/components/schemas/DayHours"
            tue:
              $ref: "#/components/schemas/DayHours"
            wed:
              $ref: "#/components/schemas/DayHours"
            thu:
              $ref: "#/components/schemas/DayHours"
            fri:
              $ref: "#/components/schemas/DayHours"
            sat:
              $ref: "#/components/schemas/DayHours"
            sun:
              $ref: "#/components/schemas/DayHours"
          additionalProperties: false
          description: Opening hours in the centre's time zone. A closed day is absent.
        services:
          type: array
          items:
            type: string
            enum:
              - installation
              - repair
              - removal
          minItems: 1
          maxItems: 3
        active:
          type: boolean
          description: An inactive centre is unlisted and has no slots.
        id:
          type: string
          format: uuid
        utcOffsets:
          type: array
          items:
            type: object
            properties:
              startsAt:
                type: string
                format: date-time
              offsetMinutes:
                type: integer
              label:
                type: string
            required:
              - startsAt
              - offsetMinutes
              - label
          description: The time zone's offsets this year and next, earliest first.
      required:
        - name
        - lat
        - lng
        - addressText
        - phone
        - timeZone
        - hoursJson
        - services
        - active
        - id
        - utcOffsets
    CentreList:
      type: object
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Centre"
        nextCursor:
          type:
            - string
            - "null"
        origin:
          type:
            - object
            - "null"
          properties:
            postcode:
              type: string
            locality:
              type: string
            lat:
              type: number
            lng:
              type: number
          required:
            - postcode
            - locality
            - lat
            - lng
          description: The position of `postcode`, or null without that parameter.
      required:
        - items
        - nextCursor
        - origin
    ChargeDayOption:
      type: object
      properties:
        chargeDay:
          type: integer
          minimum: 1
          maximum: 28
        runDate:
          type: string
          format: date
        expectedAmountCents:
          type: integer
          description: The balance plus the fees that post by runDate. 0 if no charge.
      required:
        - chargeDay
        - runDate
        - expectedAmountCents
    Client:
      type: object
      properties:
        id:
          type: string
          format: uuid
        authSubject:
          type: string
        state:
          $ref: "#/components/schemas/ClientState"
        email:
          type: string
        firstName:
          type:
            - string
            - "null"
        lastName:
          type:
            - string
            - "null"
        dob:
          type:
            - string
            - "null"
          format: date
        phone:
          type:
            - string
            - "null"
        addressLine:
          type:
            - string
            - "null"
        city:
          type:
            - string
            - "null"
        region:
          type:
            - string
            - "null"
        postalCode:
          type:
            - string
            - "null"
        licenceNumber:
          type:
            - string
            - "null"
        createdAt:
          type: string
          format: date-time
      required:
        - id
        - authSubject
        - state
        - email
        - firstName
        - lastName
        - dob
        - phone
        - addressLine
        - city
        - region
        - postalCode
        - licenceNumber
        - createdAt
    ClientDetails:
      type: object
      properties:
        id:
          type: string
          format: uuid
        authSubject:
          type: string
        state:
          $ref: "#/components/schemas/ClientState"
        email:
          type: string
        firstName:
          type:
            - string
            - "null"
        lastName:
          type:
            - string
            - "null"
        dob:
          type:
            - string
            - "null"
          format: date
        phone:
          type:
            - string
            - "null"
        addressLine:
          type:
            - string
            - "null"
        city:
          type:
            - string
            - "null"
        region:
          type:
            - string
            - "null"
        postalCode:
          type:
            - string
            - "null"
        licenceNumber:
          type:
            - string
            - "null"
        createdAt:
          type: string
          format: date-time
        account:
          $ref: "#/components/schemas/Account"
        autopay:
          $ref: "#/components/schemas/Autopay"
        paymentMethods:
          type: array
          items:
            $ref: "#/components/schemas/PaymentMethod"
        vehicles:
          type: array
          items:
            $ref: "#/components/schemas/Vehicle"
        devices:
          type: array
          items:
            $ref: "#/components/schemas/Device"
        programTerm:
          $ref: "#/components/schemas/ProgramTerm"
        termsAcceptance:
          type:
            - object
            - "null"
          properties:
            termsUrl:
              type: string
            enrolmentFeeCents:
              type: integer
            monthlyFeeCents:
              type: integer
            unlockFeeCents:
              type:
                - integer
                - "null"
            acceptedAt:
              type: string
              format: date-time
          required:
            - termsUrl
            - enrolmentFeeCents
            - monthlyFeeCents
            - unlockFeeCents
            - acceptedAt
          description: The terms and fees at submission. Null for a prospect or an import.
      required:
        - id
        - authSubject
        - state
        - email
        - firstName
        - lastName
        - dob
        - phone
        - addressLine
        - city
        - region
        - postalCode
        - licenceNumber
        - createdAt
        - account
        - autopay
        - paymentMethods
        - vehicles
        - devices
        - programTerm
        - termsAcceptance
    ClientImport:
      type: object
      properties:
        email:
          type: string
          maxLength: 254
          format: email
        firstName:
          type: string
          minLength: 1
          maxLength: 60
        lastName:
          type: string
          minLength: 1
          maxLength: 60
        dob:
          type: string
          format: date
        phone:
          type: string
        addressLine:
          type: string
          minLength: 1
          maxLength: 120
        city:
          type: string
          minLength: 1
          maxLength: 60
        region:
          type: string
          minLength: 1
          maxLength: 60
        postalCode:
          type: string
          minLength: 1
          maxLength: 12
        licenceNumber:
          type: string
          minLength: 1
          maxLength: 30
        state:
          type: string
          enum:
            - installed
            - suspended
          default: installed
        devices:
          type: array
          items:
            type: object
            properties:
              serial:
                type: string
                minLength: 1
                maxLength: 40
              installedAt:
                type: string
                format: date-time
              vehicle:
                $ref: "#/components/schemas/VehicleInput"
            required:
              - serial
              - installedAt
              - vehicle
          minItems: 1
          maxItems: 10
        openingBalanceCents:
          type: integer
          minimum: -10000000
          maximum: 10000000
          description: Negative for a credit.
        openingBalanceDueDate:
          type: string
          format: date
          description: "Default: 35 days from today."
        nextBillingDate:
          type: string
          format: date
          description: The first day of the first cycle to bill. Today or later.
      required:
        - email
        - firstName
        - lastName
        - dob
        - phone
        - addressLine
        - city
        - region
        - postalCode
        - licenceNumber
        - devices
        - openingBalanceCents
        - nextBillingDate
    ClientState:
      type: string
      enum:
        - prospect
        - enrolled_pending
        - installed
        - suspended
        - closed
    DayHours:
      type: object
      properties:
        opens:
          type: string
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
        closes:
          type: string
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
      required:
        - opens
        - closes
    DeletionRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        clientId:
          type: string
          format: uuid
        status:
          type: string
          enum:
            - pending
            - completed
        requestedAt:
          type: string
          format: date-time
        completedAt:
          type:
            - string
            - "null"
          format: date-time
      required:
        - id
        - clientId
        - status
        - requestedAt
        - completedAt
    Device:
      type: object
      properties:
        id:
          type: string
          format: uuid
        vehicleId:
          type: string
          format: uuid
        serial:
          type: string
        status:
          type: string
          enum:
            - pending
            - active
            - removed
        installedAt:
          type:
            - string
            - "null"
          format: date-time
        removedAt:
          type:
            - string
            - "null"
          format: date-time
        vehicle:
          $ref: "#/components/schemas/Vehicle"
      required:
        - id
        - vehicleId
        - serial
        - status
        - installedAt
        - removedAt
        - vehicle
    Document:
      type: object
      properties:
        id:
          type: string
          format: uuid
        clientId:
          type: string
          format: uuid
        type:
          $ref: "#/components/schemas/DocumentType"
        mime:
          type: string
          enum:
            - application/pdf
            - image/jpeg
            - image/png
            - image/heic
            - image/heif
        sizeBytes:
          type: integer
        status:
          type: string
          enum:
            - uploaded
            - approved
            - rejected
        rejectReason:
          type:
            - string
            - "null"
        uploadedAt:
          type: string
          format: date-time
        reviewedAt:
          type:
            - string
            - "null"
          format: date-time
      required:
        - id
        - clientId
        - type
        - mime
        - sizeBytes
        - status
        - rejectReason
        - uploadedAt
        - reviewedAt
    DocumentType:
      type: string
      enum:
        - id_front
        - id_back
        - court_order
        - insurance
        - registration
        - other
    EnrolmentAnswers:
      type: object
      properties:
        firstName:
          type: string
          minLength: 0
          maxLength: 200
        lastName:
          type: string
          minLength: 0
          maxLength: 200
        dob:
          type: string
          minLength: 0
          maxLength: 200
        phone:
          type: string
          minLength: 0
          maxLength: 200
        addressLine:
          type: string
          minLength: 0
          maxLength: 200
        city:
          type: string
          minLength: 0
          maxLength: 200
        region:
          type: string
          minLength: 0
          maxLength: 200
        postalCode:
          type: string
          minLength: 0
          maxLength: 200
        licenceNumber:
          type: string
          minLength: 0
          maxLength: 200
        make:
          type: string
          minLength: 0
          maxLength: 200
        model:
          type: string
          minLength: 0
          maxLength: 200
        year:
          type: string
          minLength: 0
          maxLength: 200
        plate:
          type: string
          minLength: 0
          maxLength: 200
        vin:
          type: string
          minLength: 0
          maxLength: 200
      description: The text as typed, which can be incomplete.
    EnrolmentDraft:
      type: object
      properties:
        clientId:
          type: string
          format: uuid
        step:
          type: integer
          minimum: 1
          maximum: 5
        answersJson:
          $ref: "#/components/schemas/EnrolmentAnswers"
        updatedAt:
          type:
            - string
            - "null"
          format: date-time
          description: Null until the first change.
      required:
        - clientId
        - step
        - answersJson
        - updatedAt
    Home:
      type: object
      properties:
        client:
          type: object
          properties:
            id:
              type: string
              format: uuid
            state:
              $ref: "#/components/schemas/ClientState"
            firstName:
              type:
                - string
                - "null"
            lastName:
              type:
                - string
                - "null"
            email:
              type: string
          required:
            - id
            - state
            - firstName
            - lastName
            - email
        account:
          type: object
          properties:
            balanceCents:
              type: integer
            pastDueCents:
              type: integer
            currency:
              type: string
            nextDueDate:
              type:
                - string
                - "null"
              format: date
            compliance:
              type: string
              enum:
                - good
                - overdue
          required:
            - balanceCents
            - pastDueCents
            - currency
            - nextDueDate
            - compliance
        autopayRunDate:
          type:
            - string
            - "null"
          format: date
        unreadCount:
          type: integer
        nextAppointment:
          type:
            - object
            - "null"
          properties:
            id:
              type: string
              format: uuid
            service:
              type: string
              enum:
                - installation
                - repair
                - removal
            status:
              type: string
              enum:
                - booked
                - checked_in
            startsAt:
              type: string
              format: date-time
            endsAt:
              type: string
              format: date-time
            checkInOpensAt:
              type: string
              format: date-time
            timeZoneLabel:
              type: string
            centre:
              type: object
              properties:
                id:
                  type: string
                  format: uuid
                name:
                  type: string
                addressText:
                  type: string
                lat:
                  type: number
                lng:
                  type: number
              required:
                - id
                - name
                - addressText
                - lat
                - lng
          required:
            - id
            - service
            - status
            - startsAt
            - endsAt
            - checkInOpensAt
            - timeZoneLabel
            - centre
        pendingPayments:
          type: array
          items:
            type: object
            properties:
              id:
                type: string
                format: uuid
              amountCents:
                type: integer
              purpose:
                type: string
                enum:
                  - balance
                  - unlock
                  - enrolment
            required:
              - id
              - amountCents
              - purpose
        unlockCodes:
          type: array
          items:
            type: object
            properties:
              id:
                type: string
                format: uuid
              code:
                type: string
              expiresAt:
                type: string
                format: date-time
              vehicleModel:
                type: string
            required:
              - id
              - code
              - expiresAt
              - vehicleModel
        completedEnrolmentSteps:
          type:
            - array
            - "null"
          items:
            type: integer
          description: For a prospect.
        nextSteps:
          type: array
          items:
            type: object
            properties:
              type:
                type: string
                enum:
                  - book_installation
                  - upload_documents
                  - replace_document
                  - watch_training
                  - pay_enrolment_fee
                  - fix_autopay
              isDone:
                type: boolean
              doneCount:
                type: integer
              totalCount:
                type: integer
              documentType:
                type: string
                enum:
                  - id_front
                  - id_back
                  - court_order
                  - insurance
                  - registration
                  - other
              rejectReason:
                type: string
            required:
              - type
              - isDone
      required:
        - client
        - account
        - autopayRunDate
        - unreadCount
        - nextAppointment
        - pendingPayments
        - unlockCodes
        - completedEnrolmentSteps
        - nextSteps
    Installation:
      type: object
      properties:
        appointment:
          $ref: "#/components/schemas/StaffAppointment"
        device:
          $ref: "#/components/schemas/Device"
      required:
        - appointment
        - device
    LedgerEntry:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          type: string
          enum:
            - opening_balance
            - enrolment_fee
            - monthly_fee
            - charge
            - payment
            - refund
            - credit
            - write_off
        amountCents:
          type: integer
          description: Negative for a payment or credit.
        balanceAfterCents:
          type: integer
        description:
          type: string
        dueDate:
          type:
            - string
            - "null"
          format: date
        paymentId:
          type:
            - string
            - "null"
          format: uuid
        createdAt:
          type: string
          format: date-time
      required:
        - id
        - kind
        - amountCents
        - balanceAfterCents
        - description
        - dueDate
        - paymentId
        - createdAt
    News:
      type: object
      properties:
        id:
          type: string
          format: uuid
        category:
          type: string
          enum:
            - newsletters
            - promotions
            - updates
        title:
          type: string
        body:
          type: string
        recipientCount:
          type: integer
          description: The number of inboxes that it has reached so far.
        createdAt:
          type: string
          format: date-time
        completedAt:
          type:
            - string
            - "null"
          format: date-time
      required:
        - id
        - category
        - title
        - body
        - recipientCount
        - createdAt
        - completedAt
    Note:
      type: object
      properties:
        id:
          type: string
          format: uuid
        clientId:
          type: string
          format: uuid
        body:
          type: string
        authorRole:
          type: string
          enum:
            - client
            - staff
        createdAt:
          type: string
          format: date-time
        editedAt:
          type:
            - string
            - "null"
          format: date-time
        editDeadlineAt:
          type:
            - string
            - "null"
          format: date-time
          description: The client can edit or delete the note until then. Null for a staff
            note.
      required:
        - id
        - clientId
        - body
        - authorRole
        - createdAt
        - editedAt
        - editDeadlineAt
    NotePage:
      type: object
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Note"
        nextCursor:
          type:
            - string
            - "null"
      required:
        - items
        - nextCursor
    NoteWithClient:
      type: object
      properties:
        id:
          type: string
          format: uuid
        clientId:
          type: string
          format: uuid
        body:
          type: string
        authorRole:
          type: string
          enum:
            - client
            - staff
        createdAt:
          type: string
          format: date-time
        editedAt:
          type:
            - string
            - "null"
          format: date-time
        editDeadlineAt:
          type:
            - string
            - "null"
          format: date-time
          description: The client can edit or delete the note until then. Null for a staff
            note.
        client:
          type: object
          properties:
            firstName:
              type:
                - string
                - "null"
            lastName:
              type:
                - string
                - "null"
            email:
              type: string
          required:
            - firstName
            - lastName
            - email
      required:
        - id
        - clientId
        - body
        - authorRole
        - createdAt
        - editedAt
        - editDeadlineAt
        - client
    Notification:
      type: object
      properties:
        id:
          type: string
          format: uuid
        clientId:
          type: string
          format: uuid
        kind:
          type: string
          enum:
            - account
            - payment
            - appointment
            - document
            - news
        title:
          type: string
        body:
          type: string
        deepLink:
          type: string
          description: The screen to open. The examples are every template; `:id` is a
            record id.
          examples:
            - pacewell://home
            - pacewell://inbox
            - pacewell://inbox/:id
            - pacewell://balance
            - pacewell://pay
            - pacewell://payments/:id
            - pacewell://payment-methods
            - pacewell://autopay
            - pacewell://unlock-codes
            - pacewell://documents
            - pacewell://appointments/:id
            - pacewell://notes
            - pacewell://profile
            - pacewell://privacy
            - pacewell://program
            - pacewell://vehicles
        readAt:
          type:
            - string
            - "null"
          format: date-time
        createdAt:
          type: string
          format: date-time
      required:
        - id
        - clientId
        - kind
        - title
        - body
        - deepLink
        - readAt
        - createdAt
    NotificationPage:
      type: object
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Notification"
        nextCursor:
          type:
            - string
            - "null"
      required:
        - items
        - nextCursor
    Payment:
      type: object
      properties:
        id:
          type: string
          format: uuid
        clientId:
          type: string
          format: uuid
        amountCents:
          type: integer
        purpose:
          $ref: "#/components/schemas/PaymentPurpose"
        methodId:
          type: string
          format: uuid
        card:
          type: object
          properties:
            brand:
              type: string
            last4:
              type: string
          required:
            - brand
            - last4
        isAutopay:
          type: boolean
        status:
          type: string
          enum:
            - pending
            - succeeded
            - failed
            - refunded
        failureCode:
          type:
            - string
            - "null"
          enum:
            - CARD_DECLINED
            - INSUFFICIENT_FUNDS
            - CARD_EXPIRED
            - INCORRECT_CARD_DETAILS
            - AUTHENTICATION_REQUIRED
            - PROCESSING_ERROR
            - NOT_CONFIRMED
            - null
          description: "`NOT_CONFIRMED` means that the processor never reported a result."
        processorRef:
          type:
            - string
            - "null"
        receiptNo:
          type: string
        createdAt:
          type: string
          format: date-time
      required:
        - id
        - clientId
        - amountCents
        - purpose
        - methodId
        - card
        - isAutopay
        - status
        - failureCode
        - processorRef
        - receiptNo
        - createdAt
    PaymentDetails:
      type: object
      properties:
        id:
          type: string
          format: uuid
        clientId:
          type: string
          format: uuid
        amountCents:
          type: integer
        purpose:
          $ref: "#/components/schemas/PaymentPurpose"
        methodId:
          type: string
          format: uuid
        card:
          type: object
          properties:
            brand:
              type: string
            last4:
              type: string
          required:
            - brand
            - last4
        isAutopay:
          type: boolean
        status:
          type: string
          enum:
            - pending
            - succeeded
            - failed
            - refunded
        failureCode:
          type:
            - string
            - "null"
          enum:
            - CARD_DECLINED
            - INSUFFICIENT_FUNDS
            - CARD_EXPIRED
            - INCORRECT_CARD_DETAILS
            - AUTHENTICATION_REQUIRED
            - PROCESSING_ERROR
            - NOT_CONFIRMED
            - null
          description: "`NOT_CONFIRMED` means that the processor never reported a result."
        processorRef:
          type:
            - string
            - "null"
        receiptNo:
          type: string
        createdAt:
          type: string
          format: date-time
        balanceAfterCents:
          type:
            - integer
            - "null"
          description: Null unless the payment reduced the balance.
        refundStatus:
          type:
            - string
            - "null"
          enum:
            - pending
            - succeeded
            - failed
            - null
        refundReason:
          type:
            - string
            - "null"
          enum:
            - staff_request
            - device_not_active
            - late_success
            - null
        unlockCode:
          anyOf:
            - $ref: "#/components/schemas/UnlockCode"
            - type: "null"
      required:
        - id
        - clientId
        - amountCents
        - purpose
        - methodId
        - card
        - isAutopay
        - status
        - failureCode
        - processorRef
        - receiptNo
        - createdAt
        - balanceAfterCents
        - refundStatus
        - refundReason
        - unlockCode
    PaymentMethod:
      type: object
      properties:
        id:
          type: string
          format: uuid
        brand:
          type: string
          examples:
            - visa
            - mastercard
            - american-express
        last4:
          type: string
        expMonth:
          type: integer
        expYear:
          type: integer
        isDefault:
          type: boolean
        isExpired:
          type: boolean
        isUsedByAutopay:
          type: boolean
      required:
        - id
        - brand
        - last4
        - expMonth
        - expYear
        - isDefault
        - isExpired
        - isUsedByAutopay
    PaymentPurpose:
      type: string
      enum:
        - balance
        - unlock
        - enrolment
    PreferenceChoices:
      type: object
      properties:
        newsletters:
          type: boolean
        promotions:
          type: boolean
        updates:
          type: boolean
    Preferences:
      type: object
      properties:
        newsletters:
          type: boolean
        promotions:
          type: boolean
        updates:
          type: boolean
        clientId:
          type: string
          format: uuid
        pushToken:
          type:
            - string
            - "null"
          description: The token that this session registered.
      required:
        - newsletters
        - promotions
        - updates
        - clientId
        - pushToken
    Problem:
      type: object
      properties:
        title:
          type: string
        status:
          type: integer
        code:
          type: string
        detail:
          type: string
        errors:
          type: object
          additionalProperties:
            type: string
        retryAfterSeconds:
          type: integer
      required:
        - title
        - status
        - code
        - detail
      additionalProperties: {}
    ProgramSettings:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 60
        supportPhone:
          type: string
        supportEmail:
          type: string
          maxLength: 254
          format: email
        postalAddress:
          type: string
          minLength: 1
          maxLength: 200
        privacyUrl:
          type: string
          minLength: 1
          maxLength: 500
          format: uri
        termsUrl:
          type: string
          minLength: 1
          maxLength: 500
          format: uri
        currency:
          type: string
        country:
          type: string
        timeZone:
          type: string
          minLength: 1
          maxLength: 64
        enrolmentFeeCents:
          type: integer
          minimum: 0
          maximum: 10000000
        monthlyFeeCents:
          type: integer
          minimum: 0
          maximum: 10000000
        unlockFeeCents:
          type:
            - integer
            - "null"
          minimum: 1
          maximum: 10000000
          description: Null where the program does not sell unlock codes.
        requiredDocumentTypes:
          type: array
          items:
            type: string
            enum:
              - court_order
              - insurance
              - registration
          default:
            - court_order
            - insurance
            - registration
          description: Required in addition to both sides of the ID.
        reminderChannels:
          type: array
          items:
            type: string
            enum:
              - email
              - sms
              - voice
        limits:
          type: object
          properties:
            minPaymentCents:
              type: integer
            maxPaymentMethods:
              type: integer
            maxVehicles:
              type: integer
            maxDocuments:
              type: integer
            maxDocumentBytes:
              type: integer
            maxDocumentPages:
              type: integer
            maxNoteLength:
              type: integer
            maxPageSize:
              type: integer
          required:
            - minPaymentCents
            - maxPaymentMethods
            - maxVehicles
            - maxDocuments
            - maxDocumentBytes
            - maxDocumentPages
            - maxNoteLength
            - maxPageSize
      required:
        - name
        - supportPhone
        - supportEmail
        - postalAddress
        - privacyUrl
        - termsUrl
        - currency
        - country
        - timeZone
        - enrolmentFeeCents
        - monthlyFeeCents
        - unlockFeeCents
        - reminderChannels
        - limits
    ProgramTerm:
      type: object
      properties:
        status:
          type: string
          enum:
            - not_set
            - upcoming
            - running
            - indefinite
            - ended
        startDate:
          type:
            - string
            - "null"
          format: date
        endDate:
          type:
            - string
            - "null"
          format: date
          description: The last day of the term. Null for an indefinite term.
        totalDays:
          type:
            - integer
            - "null"
        daysServed:
          type: integer
        daysRemaining:
          type:
            - integer
            - "null"
        activeDeviceCount:
          type: integer
        removalDate:
          type:
            - string
            - "null"
          format: date
          description: When the last device was removed. Null while one is active.
        costs:
          type: object
          properties:
            currency:
              type: string
            paidCents:
              type: integer
              description: Succeeded card payments of every purpose.
            creditedCents:
              type: integer
              description: Staff credits, such as cash paid at a centre.
            balanceCents:
              type: integer
            monthlyFeeCents:
              type: integer
            remainingCycleCount:
              type:
                - integer
                - "null"
            estimatedRemainingCents:
              type:
                - integer
                - "null"
              description: The balance, plus the monthly fee for each active device and
                remaining cycle. Null without an end date, and before
                installation.
          required:
            - currency
            - paidCents
            - creditedCents
            - balanceCents
            - monthlyFeeCents
            - remainingCycleCount
            - estimatedRemainingCents
        changes:
          type: array
          items:
            $ref: "#/components/schemas/TermChange"
          description: Newest first.
      required:
        - status
        - startDate
        - endDate
        - totalDays
        - daysServed
        - daysRemaining
        - activeDeviceCount
        - removalDate
        - costs
        - changes
    PushToken:
      type: object
      properties:
        token:
          type: string
          pattern: ^[\w:.-]{1,1024}$
        platform:
          type: string
          enum:
            - ios
            - android
      required:
        - token
        - platform
    QueuedDocument:
      type: object
      properties:
        id:
          type: string
          format: uuid
        clientId:
          type: string
          format: uuid
        type:
          $ref: "#/components/schemas/DocumentType"
        mime:
          type: string
          enum:
            - application/pdf
            - image/jpeg
            - image/png
            - image/heic
            - image/heif
        sizeBytes:
          type: integer
        status:
          type: string
          enum:
            - uploaded
            - approved
            - rejected
        rejectReason:
          type:
            - string
            - "null"
        uploadedAt:
          type: string
          format: date-time
        reviewedAt:
          type:
            - string
            - "null"
          format: date-time
        client:
          type: object
          properties:
            firstName:
              type:
                - string
                - "null"
            lastName:
              type:
                - string
                - "null"
            email:
              type: string
          required:
            - firstName
            - lastName
            - email
      required:
        - id
        - clientId
        - type
        - mime
        - sizeBytes
        - status
        - rejectReason
        - uploadedAt
        - reviewedAt
        - client
    Refund:
      type: object
      properties:
        id:
          type: string
          format: uuid
        paymentId:
          type: string
          format: uuid
        clientId:
          type: string
          format: uuid
        amountCents:
          type: integer
        reason:
          type: string
          enum:
            - staff_request
            - device_not_active
            - late_success
        status:
          type: string
          enum:
            - pending
            - succeeded
            - failed
        createdAt:
          type: string
          format: date-time
        settledAt:
          type:
            - string
            - "null"
          format: date-time
      required:
        - id
        - paymentId
        - clientId
        - amountCents
        - reason
        - status
        - createdAt
        - settledAt
    Session:
      type: object
      properties:
        token:
          type: string
        clientId:
          type: string
          format: uuid
        isNewClient:
          type: boolean
      required:
        - token
        - clientId
        - isNewClient
    Slot:
      type: object
      properties:
        id:
          type: string
          format: uuid
        centreId:
          type: string
          format: uuid
        startsAt:
          type: string
          format: date-time
          description: With the centre's UTC offset.
        endsAt:
          type: string
          format: date-time
        timeZoneLabel:
          type: string
        capacity:
          type: integer
        booked:
          type: integer
      required:
        - id
        - centreId
        - startsAt
        - endsAt
        - timeZoneLabel
        - capacity
        - booked
    StaffAppointment:
      type: object
      properties:
        id:
          type: string
          format: uuid
        clientId:
          type: string
          format: uuid
        slotId:
          type: string
          format: uuid
        service:
          type: string
          enum:
            - installation
            - repair
            - removal
        status:
          type: string
          enum:
            - booked
            - checked_in
            - completed
            - cancelled
            - no_show
        startsAt:
          type: string
          format: date-time
        endsAt:
          type: string
          format: date-time
        changeDeadlineAt:
          type: string
          format: date-time
        checkInOpensAt:
          type: string
          format: date-time
        timeZoneLabel:
          type: string
        checkInCode:
          type:
            - string
            - "null"
          pattern: ^\d{6}$
        checkedInAt:
          type:
            - string
            - "null"
          format: date-time
        reminderChannels:
          type: array
          items:
            type: string
            enum:
              - email
              - sms
              - voice
          maxItems: 3
        reminderLeads:
          type: array
          items:
            anyOf:
              - type: number
                enum:
                  - 1440
              - type: number
                enum:
                  - 120
          maxItems: 2
          description: Minutes before the start.
        reminderPhone:
          type:
            - string
            - "null"
          description: The client's number. Null until the draft or profile has one.
        isSmsStopped:
          type: boolean
          description: Whether reminderPhone has replied STOP.
        centre:
          type: object
          properties:
            id:
              type: string
              format: uuid
            name:
              type: string
            phone:
              type: string
            addressText:
              type: string
            lat:
              type: number
            lng:
              type: number
          required:
            - id
            - name
            - phone
            - addressText
            - lat
            - lng
        client:
          type: object
          properties:
            state:
              $ref: "#/components/schemas/ClientState"
            firstName:
              type:
                - string
                - "null"
            lastName:
              type:
                - string
                - "null"
            email:
              type: string
          required:
            - state
            - firstName
            - lastName
            - email
      required:
        - id
        - clientId
        - slotId
        - service
        - status
        - startsAt
        - endsAt
        - changeDeadlineAt
        - checkInOpensAt
        - timeZoneLabel
        - checkInCode
        - checkedInAt
        - reminderChannels
        - reminderLeads
        - reminderPhone
        - isSmsStopped
        - centre
        - client
    StaffTrainingVideo:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 80
        topic:
          type: string
          enum:
            - general
            - installation
            - driving
            - unlock
            - payments
          description: Selects the video's icon in the app.
        summary:
          type: string
          minLength: 0
          maxLength: 2000
          description: The key points, one on each line. The app shows them as a text
            alternative.
        durationSec:
          type: integer
          minimum: 1
          maximum: 14400
        required:
          type: boolean
        id:
          type: string
          format: uuid
        url:
          type: string
          description: A path relative to the API's address.
        order:
          type: integer
      required:
        - title
        - topic
        - summary
        - durationSec
        - required
        - id
        - url
        - order
    TermChange:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          type: string
          enum:
            - set
            - extended
            - shortened
            - corrected
        summary:
          type: string
        startDate:
          type: string
          format: date
        endDate:
          type:
            - string
            - "null"
          format: date
          description: The last day of the term. Null for an indefinite term.
        reason:
          type: string
        createdAt:
          type: string
          format: date-time
      required:
        - id
        - kind
        - summary
        - startDate
        - endDate
        - reason
        - createdAt
    TrainingVideo:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 80
        topic:
          type: string
          enum:
            - general
            - installation
            - driving
            - unlock
            - payments
          description: Selects the video's icon in the app.
        summary:
          type: string
          minLength: 0
          maxLength: 2000
          description: The key points, one on each line. The app shows them as a text
            alternative.
        durationSec:
          type: integer
          minimum: 1
          maximum: 14400
        required:
          type: boolean
        id:
          type: string
          format: uuid
        url:
          type: string
          description: A path relative to the API's address.
        order:
          type: integer
        watchedSec:
          type: integer
        completed:
          type: boolean
      required:
        - title
        - topic
        - summary
        - durationSec
        - required
        - id
        - url
        - order
        - watchedSec
        - completed
    UnlockCode:
      type: object
      properties:
        id:
          type: string
          format: uuid
        deviceId:
          type: string
          format: uuid
        deviceSerial:
          type: string
        code:
          type: string
        issuedAt:
          type: string
          format: date-time
        expiresAt:
          type: string
          format: date-time
        paymentId:
          type: string
          format: uuid
        amountCents:
          type: integer
        isRefunded:
          type: boolean
        vehicle:
          type: object
          properties:
            year:
              type: integer
            make:
              type: string
            model:
              type: string
            plate:
              type: string
          required:
            - year
            - make
            - model
            - plate
      required:
        - id
        - deviceId
        - deviceSerial
        - code
        - issuedAt
        - expiresAt
        - paymentId
        - amountCents
        - isRefunded
        - vehicle
    UnlockCodeFeed:
      type: object
      properties:
        items:
          type: array
          items:
            type: object
            properties:
              id:
                type: string
                format: uuid
              deviceId:
                type: string
                format: uuid
              deviceSerial:
                type: string
              code:
                type: string
              issuedAt:
                type: string
                format: date-time
              expiresAt:
                type: string
                format: date-time
            required:
              - id
              - deviceId
              - deviceSerial
              - code
              - issuedAt
              - expiresAt
        nextCursor:
          type: string
          description: The `cursor` for the next poll. Never null.
      required:
        - items
        - nextCursor
    UnlockPurchase:
      type: object
      properties:
        payment:
          $ref: "#/components/schemas/PaymentDetails"
        unlockCode:
          anyOf:
            - $ref: "#/components/schemas/UnlockCode"
            - type: "null"
      required:
        - payment
        - unlockCode
    Vehicle:
      type: object
      properties:
        id:
          type: string
          format: uuid
        make:
          type: string
        model:
          type: string
        year:
          type: integer
        plate:
          type: string
        vin:
          type: string
      required:
        - id
        - make
        - model
        - year
        - plate
        - vin
    VehicleAwaitingDevice:
      type: object
      properties:
        id:
          type: string
          format: uuid
        make:
          type: string
        model:
          type: string
        year:
          type: integer
        plate:
          type: string
        vin:
          type: string
        createdAt:
          type: string
          format: date-time
        client:
          type: object
          properties:
            id:
              type: string
              format: uuid
            state:
              $ref: "#/components/schemas/ClientState"
            firstName:
              type:
                - string
                - "null"
            lastName:
              type:
                - string
                - "null"
          required:
            - id
            - state
            - firstName
            - lastName
      required:
        - id
        - make
        - model
        - year
        - plate
        - vin
        - createdAt
        - client
    VehicleInput:
      type: object
      properties:
        make:
          type: string
          minLength: 1
          maxLength: 40
        model:
          type: string
          minLength: 1
          maxLength: 60
        year:
          type: integer
          minimum: 1981
        plate:
          type: string
          minLength: 1
          maxLength: 12
        vin:
          type: string
          pattern: ^[A-HJ-NPR-Z0-9]{17}$
          description: Lower case, spaces and hyphens are normalised before validation.
      required:
        - make
        - model
        - year
        - plate
        - vin
    VehicleWithDevice:
      type: object
      properties:
        id:
          type: string
          format: uuid
        make:
          type: string
        model:
          type: string
        year:
          type: integer
        plate:
          type: string
        vin:
          type: string
        device:
          type:
            - object
            - "null"
          properties:
            id:
              type: string
              format: uuid
            vehicleId:
              type: string
              format: uuid
            serial:
              type: string
            status:
              type: string
              enum:
                - pending
                - active
                - removed
            installedAt:
              type:
                - string
                - "null"
              format: date-time
            removedAt:
              type:
                - string
                - "null"
              format: date-time
          required:
            - id
            - vehicleId
            - serial
            - status
            - installedAt
            - removedAt
      required:
        - id
        - make
        - model
        - year
        - plate
        - vin
        - device
    VideoProgress:
      type: object
      properties:
        videoId:
          type: string
          format: uuid
        watchedSec:
          type: integer
        completed:
          type: boolean
      required:
        - videoId
        - watchedSec
        - completed
  parameters: {}
paths:
  /home:
    get:
      operationId: getHome
      summary: Read everything that the Home screen shows
      tags:
        - Client
      security:
        - clientSession: []
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Home"
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
  /payments:
    post:
      operationId: createPayment
      summary: Pay toward the balance
      description: "A decline is a payment with `status: failed`. Poll a `pending`
        payment until it settles. Repeating a request with the same
        `Idempotency-Key` returns the first payment. A 409 carries the
        `paymentId` that the request conflicts with."
      tags:
        - Client
      security:
        - clientSession: []
      parameters:
        - schema:
            type: string
            pattern: ^[\w-]{8,64}$
          required: true
          name: idempotency-key
          in: header
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                amountCents:
                  type: integer
                  minimum: 0
                  maximum: 10000000
                methodId:
                  type: string
                  format: uuid
              required:
                - amountCents
                - methodId
      responses:
        "201":
          description: Created
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PaymentDetails"
        "403":
          description: STATE_NOT_ALLOWED, unless the client is enrolled_pending,
            installed, suspended, closed
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
        "404":
          description: NOT_FOUND
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
        "409":
          description: PAYMENT_PENDING, IDEMPOTENCY_KEY_REUSED
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
        "422":
          description: AMOUNT_BELOW_MINIMUM, AMOUNT_EXCEEDS_BALANCE, CARD_EXPIRED
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
    get:
      operationId: listPayments
      summary: List payments, newest first
      tags:
        - Client
      security:
        - clientSession: []
      parameters:
        - schema:
            type: string
            pattern: ^\d{1,15}$
          required: false
          name: cursor
          in: query
        - schema:
            type: integer
            minimum: 1
            maximum: 100
            default: 30
          required: false
          name: limit
          in: query
        - schema:
            $ref: "#/components/schemas/PaymentPurpose"
          required: false
          name: purpose
          in: query
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/Payment"
                  nextCursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - nextCursor
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
  /payments/{id}:
    get:
      operationId: getPayment
      summary: Read a payment, with its refund and unlock code
      tags:
        - Client
      security:
        - clientSession: []
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PaymentDetails"
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
  /payment-attempt:
    get:
      operationId: getPaymentAttempt
      summary: Find the payment that an idempotency key created
      description: Recovers a lost reply to `POST /payments` or `POST /unlock-codes`
        without starting a charge. `payment` is null if no such request has been
        recorded.
      tags:
        - Client
      security:
        - clientSession: []
      parameters:
        - schema:
            type: string
            pattern: ^[\w-]{8,64}$
          required: true
          name: idempotency-key
          in: header
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  payment:
                    anyOf:
                      - $ref: "#/components/schemas/PaymentDetails"
                      - type: "null"
                required:
                  - payment
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
  /staff/clients/{id}/payments:
    get:
      operationId: listClientPayments
      summary: List a client's payments, newest first
      tags:
        - Staff
      security:
        - staffKey: []
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
        - schema:
            type: string
            pattern: ^\d{1,15}$
          required: false
          name: cursor
          in: query
        - schema:
            type: integer
            minimum: 1
            maximum: 100
            default: 30
          required: false
          name: limit
          in: query
        - schema:
            $ref: "#/components/schemas/PaymentPurpose"
          required: false
          name: purpose
          in: query
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/Payment"
                  nextCursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - nextCursor
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
  /staff/payments/unresolved:
    get:
      operationId: listUnresolvedPayments
      summary: List pending payments, oldest first
      tags:
        - Staff
      security:
        - staffKey: []
      parameters:
        - schema:
            type: string
            pattern: ^\d{1,15}$
          required: false
          name: cursor
          in: query
        - schema:
            type: integer
            minimum: 1
            maximum: 100
            default: 30
          required: false
          name: limit
          in: query
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/Payment"
                  nextCursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - nextCursor
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
  /staff/payments/{id}/fail:
    post:
      operationId: failPayment
      summary: Fail a payment that has been pending for at least 15 minutes
      description: The client can then pay again. The payment is rechecked for 7 days,
        and a late success is refunded. Safe to repeat.
      tags:
        - Staff
      security:
        - staffKey: []
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PaymentDetails"
        "409":
          description: PAYMENT_TOO_RECENT, PAYMENT_NOT_PENDING
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
  /webhooks/payments:
    post:
      operationId: receivePaymentWebhook
      summary: Receive a signed event from the payment processor
      description: An event for an unknown payment or refund is acknowledged and ignored.
      tags:
        - Public
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties: {}
              additionalProperties: {}
      responses:
        "204":
          description: No Content
        "401":
          description: UNAUTHORIZED
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
  /health:
    get:
      operationId: getHealth
      summary: Report that the process is running
      tags:
        - Public
      security: []
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  status:
                    type: string
                    enum:
                      - ok
                required:
                  - status
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
  /ready:
    get:
      operationId: getReadiness
      summary: Report that the migrated database is reachable
      tags:
        - Public
      security: []
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  status:
                    type: string
                    enum:
                      - ok
                required:
                  - status
        "503":
          description: DATABASE_UNAVAILABLE
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
  /auth/start:
    post:
      operationId: startSignIn
      summary: Email a one-time sign-in code
      tags:
        - Public
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                email:
                  type: string
                  maxLength: 254
                  format: email
              required:
                - email
      responses:
        "204":
          description: No Content
        "429":
          description: RATE_LIMITED
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
        "503":
          description: EMAIL_NOT_SENT, PROGRAM_NOT_CONFIGURED
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
  /auth/verify:
    post:
      operationId: completeSignIn
      summary: Exchange a sign-in code for a session token
      tags:
        - Public
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                email:
                  type: string
                  maxLength: 254
                  format: email
                code:
                  type: string
                  pattern: ^\d{6}$
                  description: Spaces and hyphens are ignored.
              required:
                - email
                - code
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Session"
        "422":
          description: CODE_INCORRECT, CODE_EXPIRED
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
        "429":
          description: RATE_LIMITED
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
  /auth/session:
    delete:
      operationId: deleteSession
      summary: Revoke this session
      tags:
        - Client
      security:
        - clientSession: []
      responses:
        "204":
          description: No Content
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
  /auth/sessions:
    delete:
      operationId: deleteAllSessions
      summary: Revoke every session of the client
      tags:
        - Client
      security:
        - clientSession: []
      responses:
        "204":
          description: No Content
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
  /program-settings:
    get:
      operationId: getProgramSettings
      summary: Read the program's contact details, fees and limits
      tags:
        - Public
      security: []
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ProgramSettings"
        "503":
          description: PROGRAM_NOT_CONFIGURED
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
  /staff/program-settings:
    put:
      operationId: saveProgramSettings
      summary: Publish the program's settings and fees
      tags:
        - Staff
      security:
        - staffKey: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                name:
                  type: string
                  minLength: 1
                  maxLength: 60
                supportPhone:
                  type: string
                supportEmail:
                  type: string
                  maxLength: 254
                  format: email
                postalAddress:
                  type: string
                  minLength: 1
                  maxLength: 200
                privacyUrl:
                  type: string
                  minLength: 1
                  maxLength: 500
                  format: uri
                termsUrl:
                  type: string
                  minLength: 1
                  maxLength: 500
                  format: uri
                currency:
                  type: string
                country:
                  type: string
                timeZone:
                  type: string
                  minLength: 1
                  maxLength: 64
                enrolmentFeeCents:
                  type: integer
                  minimum: 0
                  maximum: 10000000
                monthlyFeeCents:
                  type: integer
                  minimum: 0
                  maximum: 10000000
                unlockFeeCents:
                  type:
                    - integer
                    - "null"
                  minimum: 1
                  maximum: 10000000
                  description: Null where the program does not sell unlock codes.
                requiredDocumentTypes:
                  type: array
                  items:
                    type: string
                    enum:
                      - court_order
                      - insurance
                      - registration
                  default:
                    - court_order
                    - insurance
                    - registration
                  description: Required in addition to both sides of the ID.
              required:
                - name
                - supportPhone
                - supportEmail
                - postalAddress
                - privacyUrl
                - termsUrl
                - currency
                - country
                - timeZone
                - enrolmentFeeCents
                - monthlyFeeCents
                - unlockFeeCents
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ProgramSettings"
        "409":
          description: CURRENCY_IN_USE
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
  /account:
    get:
      operationId: getAccount
      summary: Read the balance, next due date and compliance
      tags:
        - Client
      security:
        - clientSession: []
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Account"
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
  /ledger-entries:
    get:
      operationId: listLedgerEntries
      summary: List fees, payments and credits with the running balance, newest first
      tags:
        - Client
      security:
        - clientSession: []
      parameters:
        - schema:
            type: string
            pattern: ^\d{1,15}$
          required: false
          name: cursor
          in: query
        - schema:
            type: integer
            minimum: 1
            maximum: 100
            default: 30
          required: false
          name: limit
          in: query
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/LedgerEntry"
                  nextCursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - nextCursor
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
  /staff/clients/{id}/ledger-entries:
    get:
      operationId: listClientLedgerEntries
      summary: List a client's ledger entries, newest first
      tags:
        - Staff
      security:
        - staffKey: []
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
        - schema:
            type: string
            pattern: ^\d{1,15}$
          required: false
          name: cursor
          in: query
        - schema:
            type: integer
            minimum: 1
            maximum: 100
            default: 30
          required: false
          name: limit
          in: query
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/LedgerEntry"
                  nextCursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - nextCursor
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
    post:
      operationId: postAdjustment
      summary: Post a charge or a credit to a client's balance
      description: A charge is due in 35 days. Repeating the request returns the first
        entry.
      tags:
        - Staff
      security:
        - staffKey: []
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
        - schema:
            type: string
            pattern: ^[\w-]{8,64}$
          required: true
          name: idempotency-key
          in: header
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                kind:
                  type: string
                  enum:
                    - charge
                    - credit
                amountCents:
                  type: integer
                  minimum: 1
                  maximum: 10000000
                  description: Positive for either kind.
                description:
                  type: string
                  minLength: 1
                  maxLength: 120
                  description: Shown to the client.
              required:
                - kind
                - amountCents
                - description
      responses:
        "201":
          description: Created
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/LedgerEntry"
        "409":
          description: CLIENT_NOT_ENROLLED, IDEMPOTENCY_KEY_REUSED, BALANCE_LIMIT_EXCEEDED
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
  /payment-methods:
    get:
      operationId: listPaymentMethods
      summary: List saved cards, the default first
      tags:
        - Client
      security:
        - clientSession: []
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/PaymentMethod"
                  nextCursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - nextCursor
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
    post:
      operationId: addPaymentMethod
      summary: Tokenise and save a card
      description: A saved card with the same brand and last four digits is updated instead.
      tags:
        - Client
      security:
        - clientSession: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CardInput"
      responses:
        "201":
          description: Created
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PaymentMethod"
        "403":
          description: STATE_NOT_ALLOWED, unless the client is enrolled_pending,
            installed, suspended, closed
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
        "409":
          description: TOO_MANY_CARDS, CLIENT_ERASED
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
        "422":
          description: CARD_EXPIRED, CARD_REFUSED
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
        "503":
          description: CARD_NOT_SAVED
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
  /payment-methods/{id}/default:
    put:
      operationId: setDefaultPaymentMethod
      summary: Make a card the default
      tags:
        - Client
      security:
        - clientSession: []
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PaymentMethod"
        "403":
          description: STATE_NOT_ALLOWED, unless the client is enrolled_pending,
            installed, suspended, closed
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
        "422":
          description: CARD_EXPIRED
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
  /payment-methods/{id}:
    delete:
      operationId: removePaymentMethod
      summary: Remove a card
      description: Removing the default card promotes the newest unexpired one.
      tags:
        - Client
      security:
        - clientSession: []
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      responses:
        "204":
          description: No Content
        "403":
          description: STATE_NOT_ALLOWED, unless the client is enrolled_pending,
            installed, suspended, closed
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
        "409":
          description: METHOD_USED_BY_AUTOPAY
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
  /payments/{id}/receipt:
    get:
      operationId: getPaymentReceipt
      summary: Download the receipt of a payment in any status
      tags:
        - Client
      security:
        - clientSession: []
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      responses:
        "200":
          description: OK
          content:
            application/pdf:
              schema:
                type: string
                format: binary
        "429":
          description: RATE_LIMITED
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
  /staff/payments/{id}/refund:
    post:
      operationId: refundPayment
      summary: Refund a payment in full
      description: On success, a balance or enrolment amount returns to the balance,
        and an unlock code expires. Repeating the request returns the same
        refund, or retries a failed one.
      tags:
        - Staff
      security:
        - staffKey: []
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      responses:
        "201":
          description: Created
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Refund"
        "409":
          description: PAYMENT_NOT_REFUNDABLE
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
  /staff/refunds/unresolved:
    get:
      operationId: listUnresolvedRefunds
      summary: List pending and failed refunds, oldest first
      tags:
        - Staff
      security:
        - staffKey: []
      parameters:
        - schema:
            type: string
            pattern: ^\d{1,15}$
          required: false
          name: cursor
          in: query
        - schema:
            type: integer
            minimum: 1
            maximum: 100
            default: 30
          required: false
          name: limit
          in: query
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/Refund"
                  nextCursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - nextCursor
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
  /unlock-codes:
    post:
      operationId: buyUnlockCode
      summary: Buy an unlock code for an active device
      description: For an `installed` or `suspended` client. Idempotency and pending
        payments work as for `POST /payments`. `unlockCode` is null until the
        payment succeeds, and `GET /payments/{id}` then returns it.
      tags:
        - Client
      security:
        - clientSession: []
      parameters:
        - schema:
            type: string
            pattern: ^[\w-]{8,64}$
          required: true
          name: idempotency-key
          in: header
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                deviceId:
                  type: string
                  format: uuid
                methodId:
                  type: string
                  format: uuid
                expectedFeeCents:
                  type: integer
                  minimum: 0
                  maximum: 10000000
                  description: The fee that the client was shown.
              required:
                - deviceId
                - methodId
                - expectedFeeCents
      responses:
        "201":
          description: Created
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/UnlockPurchase"
        "403":
          description: STATE_NOT_ALLOWED
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
        "404":
          description: NOT_FOUND
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
        "409":
          description: PAYMENT_PENDING, IDEMPOTENCY_KEY_REUSED, UNLOCK_NOT_OFFERED,
            UNLOCK_FEE_CHANGED, DEVICE_NOT_ACTIVE
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
        "422":
          description: CARD_EXPIRED
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
    get:
      operationId: listUnlockCodes
      summary: List unlock codes, newest first
      tags:
        - Client
      security:
        - clientSession: []
      parameters:
        - schema:
            type: string
            pattern: ^\d{1,15}$
          required: false
          name: cursor
          in: query
        - schema:
            type: integer
            minimum: 1
            maximum: 100
            default: 30
          required: false
          name: limit
          in: query
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/UnlockCode"
                  nextCursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - nextCursor
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
  /staff/unlock-codes:
    get:
      operationId: readUnlockCodeFeed
      summary: Poll the feed of unlock codes with their device serials
      description: Entries are in commit order. Store `nextCursor` and send it as
        `cursor`; an empty page means that there is nothing newer. A code that a
        refund expired appears again with its new `expiresAt`, so upsert by
        `id`.
      tags:
        - Staff
      security:
        - staffKey: []
      parameters:
        - schema:
            type: string
            pattern: ^\d{1,15}$
          required: false
          name: cursor
          in: query
        - schema:
            type: integer
            minimum: 1
            maximum: 100
            default: 30
          required: false
          name: limit
          in: query
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/UnlockCodeFeed"
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
  /autopay:
    get:
      operationId: getAutopay
      summary: Read the autopay settings and the next scheduled charge
      tags:
        - Client
      security:
        - clientSession: []
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Autopay"
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
    put:
      operationId: saveAutopay
      summary: Turn autopay on or off, or change its card or charge day
      tags:
        - Client
      security:
        - clientSession: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/AutopayInput"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Autopay"
        "403":
          description: STATE_NOT_ALLOWED, unless the client is enrolled_pending,
            installed, suspended
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
        "422":
          description: CARD_EXPIRED
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
  /enrolment/draft:
    get:
      operationId: getEnrolmentDraft
      summary: Read the enrolment draft
      description: The draft is empty before its first change and after submission.
      tags:
        - Client
      security:
        - clientSession: []
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/EnrolmentDraft"
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
    patch:
      operationId: updateEnrolmentDraft
      summary: Merge changed answers into the enrolment draft
      tags:
        - Client
      security:
        - clientSession: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                step:
                  type: integer
                  minimum: 1
                  maximum: 5
                answersJson:
                  $ref: "#/components/schemas/EnrolmentAnswers"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/EnrolmentDraft"
        "403":
          description: STATE_NOT_ALLOWED, unless the client is prospect
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
  /enrolment/submit:
    post:
      operationId: submitEnrolment
      summary: Submit the enrolment
      description: Safe to repeat. ENROLMENT_INCOMPLETE lists the `incompleteSteps`,
        from 1 to 5.
      tags:
        - Client
      security:
        - clientSession: []
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Client"
        "422":
          description: ENROLMENT_INCOMPLETE
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
  /documents:
    get:
      operationId: listDocuments
      summary: List the client's documents, newest first
      description: The newest document of a type gives that type's status.
      tags:
        - Client
      security:
        - clientSession: []
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/Document"
                  nextCursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - nextCursor
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
    post:
      operationId: uploadDocument
      summary: Upload a document
      description: Takes one JPEG, PNG, HEIC or PDF `file`, or one JPEG `file` per
        page, which are joined into a PDF. It replaces an unapproved document of
        the same type, except for `other`.
      tags:
        - Client
      security:
        - clientSession: []
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              properties:
                type:
                  $ref: "#/components/schemas/DocumentType"
                replacesId:
                  type: string
                  format: uuid
                  description: "For type `other`: the unapproved document that this one replaces."
                file:
                  type: array
                  items:
                    type: string
                    format: binary
                  minItems: 1
                  maxItems: 10
              required:
                - type
                - file
      responses:
        "201":
          description: Created
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Document"
        "403":
          description: STATE_NOT_ALLOWED, unless the client is prospect, enrolled_pending,
            installed, suspended
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
        "409":
          description: DOCUMENT_LIMIT_REACHED
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
        "413":
          description: FILE_TOO_LARGE
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
        "422":
          description: FILE_EMPTY, TOO_MANY_FILES, FILE_TYPE_UNSUPPORTED, PAGE_NOT_JPEG,
            PAGE_CORRUPT
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
  /documents/{id}/file:
    get:
      operationId: getDocumentFile
      summary: Download one of the client's documents
      tags:
        - Client
      security:
        - clientSession: []
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      responses:
        "200":
          description: OK
          content:
            application/pdf:
              schema:
                type: string
                format: binary
            image/jpeg:
              schema:
                type: string
                format: binary
            image/png:
              schema:
                type: string
                format: binary
            image/heic:
              schema:
                type: string
                format: binary
            image/heif:
              schema:
                type: string
                format: binary
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
  /staff/documents:
    get:
      operationId: listDocumentsByStatus
      summary: List the documents that await review, or those of another status,
        oldest first
      tags:
        - Staff
      security:
        - staffKey: []
      parameters:
        - schema:
            type: string
            pattern: ^\d{1,15}$
          required: false
          name: cursor
          in: query
        - schema:
            type: integer
            minimum: 1
            maximum: 100
            default: 30
          required: false
          name: limit
          in: query
        - schema:
            type: string
            enum:
              - uploaded
              - approved
              - rejected
            default: uploaded
          required: false
          name: status
          in: query
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/QueuedDocument"
                  nextCursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - nextCursor
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
  /staff/clients/{id}/documents:
    get:
      operationId: listClientDocuments
      summary: List a client's documents, newest first
      tags:
        - Staff
      security:
        - staffKey: []
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/Document"
                  nextCursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - nextCursor
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
  /staff/documents/{id}/file:
    get:
      operationId: getDocumentFileForReview
      summary: Download any client's document
      tags:
        - Staff
      security:
        - staffKey: []
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      responses:
        "200":
          description: OK
          content:
            application/pdf:
              schema:
                type: string
                format: binary
            image/jpeg:
              schema:
                type: string
                format: binary
            image/png:
              schema:
                type: string
                format: binary
            image/heic:
              schema:
                type: string
                format: binary
            image/heif:
              schema:
                type: string
                format: binary
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
  /staff/documents/{id}/approve:
    post:
      operationId: approveDocument
      summary: Approve a document and notify the client
      tags:
        - Staff
      security:
        - staffKey: []
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Document"
        "409":
          description: DOCUMENT_SUPERSEDED
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
  /staff/documents/{id}/reject:
    post:
      operationId: rejectDocument
      summary: Reject a document and send the client the reason
      tags:
        - Staff
      security:
        - staffKey: []
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                reason:
                  type: string
                  minLength: 1
                  maxLength: 300
              required:
                - reason
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Document"
        "409":
          description: DOCUMENT_SUPERSEDED
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
  /centres:
    get:
      operationId: listCentres
      summary: List the active service centres by name, and locate a postcode
      description: The app sorts by distance itself, so the client's position is never sent.
      tags:
        - Client
      security:
        - clientSession: []
      parameters:
        - schema:
            type: string
            minLength: 1
            maxLength: 20
            description: A ZIP or ZIP+4 code.
          required: false
          description: A ZIP or ZIP+4 code.
          name: postcode
          in: query
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CentreList"
        "422":
          description: POSTCODE_UNKNOWN
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
  /centres/{id}:
    get:
      operationId: getCentre
      summary: Read a service centre, active or not
      tags:
        - Client
      security:
        - clientSession: []
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Centre"
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
  /staff/centres:
    get:
      operationId: listAllCentres
      summary: List every service centre by name, inactive ones included
      tags:
        - Staff
      security:
        - staffKey: []
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/Centre"
                  nextCursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - nextCursor
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
    post:
      operationId: createCentre
      summary: Publish a service centre
      tags:
        - Staff
      security:
        - staffKey: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                name:
                  type: string
                  minLength: 1
                  maxLength: 80
                lat:
                  type: number
                  minimum: -90
                  maximum: 90
                lng:
                  type: number
                  minimum: -180
                  maximum: 180
                addressText:
                  type: string
                  minLength: 1
                  maxLength: 200
                phone:
                  type: string
                timeZone:
                  type: string
                  minLength: 1
                  maxLength: 64
                hoursJson:
                  type: object
                  properties:
                    mon:
                      $ref: "#/components/schemas/DayHours"
                    tue:
                      $ref: "#/components/schemas/DayHours"
                    wed:
                      $ref: "#/components/schemas/DayHours"
                    thu:
                      $ref: "#/components/schemas/DayHours"
                    fri:
                      $ref: "#/components/schemas/DayHours"
                    sat:
                      $ref: "#/components/schemas/DayHours"
                    sun:
                      $ref: "#/components/schemas/DayHours"
                  additionalProperties: false
                  description: Opening hours in the centre's time zone. A closed day is absent.
                services:
                  type: array
                  items:
                    type: string
                    enum:
                      - installation
                      - repair
                      - removal
                  minItems: 1
                  maxItems: 3
                active:
                  type: boolean
                  default: true
                  description: An inactive centre is unlisted and has no slots.
              required:
                - name
                - lat
                - lng
                - addressText
                - phone
                - timeZone
                - hoursJson
                - services
      responses:
        "201":
          description: Created
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Centre"
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
  /staff/centres/{id}:
    patch:
      operationId: updateCentre
      summary: Change or deactivate a service centre
      description: Booked appointments are kept.
      tags:
        - Staff
      security:
        - staffKey: []
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                name:
                  type: string
                  minLength: 1
                  maxLength: 80
                lat:
                  type: number
                  minimum: -90
                  maximum: 90
                lng:
                  type: number
                  minimum: -180
                  maximum: 180
                addressText:
                  type: string
                  minLength: 1
                  maxLength: 200
                phone:
                  type: string
                timeZone:
                  type: string
                  minLength: 1
                  maxLength: 64
                hoursJson:
                  type: object
                  properties:
                    mon:
                      $ref: "#/components/schemas/DayHours"
                    tue:
                      $ref: "#/components/schemas/DayHours"
                    wed:
                      $ref: "#/components/schemas/DayHours"
                    thu:
                      $ref: "#/components/schemas/DayHours"
                    fri:
                      $ref: "#/components/schemas/DayHours"
                    sat:
                      $ref: "#/components/schemas/DayHours"
                    sun:
                      $ref: "#/components/schemas/DayHours"
                  additionalProperties: false
                  description: Opening hours in the centre's time zone. A closed day is absent.
                services:
                  type: array
                  items:
                    type: string
                    enum:
                      - installation
                      - repair
                      - removal
                  minItems: 1
                  maxItems: 3
                active:
                  type: boolean
                  description: An inactive centre is unlisted and has no slots.
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Centre"
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
  /centres/{id}/slots:
    get:
      operationId: listSlots
      summary: List a centre's next 500 slots, full ones included
      tags:
        - Client
      security:
        - clientSession: []
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/Slot"
                  nextCursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - nextCursor
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
  /staff/centres/{id}/slots:
    get:
      operationId: listSlotsByDate
      summary: List a centre's slots from one of its calendar dates to another,
        inclusive
      tags:
        - Staff
      security:
        - staffKey: []
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
        - schema:
            type: string
            format: date
          required: true
          name: from
          in: query
        - schema:
            type: string
            format: date
          required: true
          name: to
          in: query
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/Slot"
                  nextCursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - nextCursor
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
    post:
      operationId: publishSlots
      summary: Publish slots in bulk
      description: "Safe to repeat: a slot that already starts at the same instant is
        returned unchanged."
      tags:
        - Staff
      security:
        - staffKey: []
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                slots:
                  type: array
                  items:
                    type: object
                    properties:
                      startsAt:
                        type: string
                        format: date-time
                      endsAt:
                        type: string
                        format: date-time
                      capacity:
                        type: integer
                        minimum: 0
                        maximum: 1000
                    required:
                      - startsAt
                      - endsAt
                      - capacity
                  minItems: 1
                  maxItems: 500
              required:
                - slots
      responses:
        "201":
          description: Created
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/Slot"
                  nextCursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - nextCursor
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
  /staff/slots/{id}:
    patch:
      operationId: changeSlotCapacity
      summary: Change a slot's capacity
      description: A capacity equal to `booked` closes the slot to new bookings.
      tags:
        - Staff
      security:
        - staffKey: []
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                capacity:
                  type: integer
                  minimum: 0
                  maximum: 1000
              required:
                - capacity
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Slot"
        "409":
          description: CAPACITY_BELOW_BOOKED
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
  /appointments:
    get:
      operationId: listAppointments
      summary: List appointments, most recently booked first
      tags:
        - Client
      security:
        - clientSession: []
      parameters:
        - schema:
            type: string
            pattern: ^\d{1,15}$
          required: false
          name: cursor
          in: query
        - schema:
            type: integer
            minimum: 1
            maximum: 100
            default: 30
          required: false
          name: limit
          in: query
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/Appointment"
                  nextCursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - nextCursor
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
    post:
      operationId: bookAppointment
      summary: Book a slot
      description: Repeating a booking returns the same appointment.
      tags:
        - Client
      security:
        - clientSession: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                slotId:
                  type: string
                  format: uuid
                service:
                  type: string
                  enum:
                    - installation
                    - repair
                    - removal
                  default: installation
                  description: Repair and removal need an installed or suspended client.
              required:
                - slotId
      responses:
        "201":
          description: Created
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Appointment"
        "403":
          description: STATE_NOT_ALLOWED, unless the client is prospect, enrolled_pending,
            installed, suspended
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
        "409":
          description: SLOT_FULL, SLOT_UNAVAILABLE, SERVICE_NOT_OFFERED, APPOINTMENT_EXISTS
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
  /appointments/{id}:
    get:
      operationId: getAppointment
      summary: Read an appointment
      tags:
        - Client
      security:
        - clientSession: []
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Appointment"
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
  /appointments/{id}/reschedule:
    post:
      operationId: rescheduleAppointment
      summary: Move an appointment to another slot, before changeDeadlineAt
      tags:
        - Client
      security:
        - clientSession: []
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                slotId:
                  type: string
                  format: uuid
              required:
                - slotId
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Appointment"
        "403":
          description: STATE_NOT_ALLOWED, unless the client is prospect, enrolled_pending,
            installed, suspended
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
        "409":
          description: SLOT_FULL, SLOT_UNAVAILABLE, SERVICE_NOT_OFFERED, CHANGES_CLOSED,
            APPOINTMENT_STATUS_CONFLICT
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
  /appointments/{id}/cancel:
    post:
      operationId: cancelAppointment
      summary: Cancel an appointment, before changeDeadlineAt
      tags:
        - Client
      security:
        - clientSession: []
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Appointment"
        "403":
          description: STATE_NOT_ALLOWED, unless the client is prospect, enrolled_pending,
            installed, suspended
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
        "409":
          description: CHANGES_CLOSED, APPOINTMENT_STATUS_CONFLICT
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
  /appointments/{id}/check-in:
    post:
      operationId: checkInAppointment
      summary: Check in, from checkInOpensAt until endsAt
      description: Checking in again returns the same code.
      tags:
        - Client
      security:
        - clientSession: []
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Appointment"
        "403":
          description: STATE_NOT_ALLOWED, unless the client is prospect, enrolled_pending,
            installed, suspended
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
        "409":
          description: CHECK_IN_NOT_OPEN, CHECK_IN_CLOSED, APPOINTMENT_STATUS_CONFLICT
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
  /appointments/{id}/reminders:
    put:
      operationId: saveReminderSettings
      summary: Choose the reminder channels and lead times
      tags:
        - Client
      security:
        - clientSession: []
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                reminderChannels:
                  type: array
                  items:
                    type: string
                    enum:
                      - email
                      - sms
                      - voice
                  maxItems: 3
                reminderLeads:
                  type: array
                  items:
                    anyOf:
                      - type: number
                        enum:
                          - 1440
                      - type: number
                        enum:
                          - 120
                  maxItems: 2
                  description: Minutes before the start.
              required:
                - reminderChannels
                - reminderLeads
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Appointment"
        "403":
          description: STATE_NOT_ALLOWED, unless the client is prospect, enrolled_pending,
            installed, suspended
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
        "409":
          description: APPOINTMENT_STATUS_CONFLICT
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
        "422":
          description: REMINDER_CHANNEL_UNAVAILABLE
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
  /staff/centres/{id}/appointments:
    get:
      operationId: listCentreAppointments
      summary: List a centre's appointments for a day in its time zone, in start order
      tags:
        - Staff
      security:
        - staffKey: []
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
        - schema:
            type: string
            format: date
          required: true
          name: date
          in: query
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/StaffAppointment"
                  nextCursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - nextCursor
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
  /staff/check-ins/{code}:
    get:
      operationId: getAppointmentByCheckInCode
      summary: Look an appointment up by a check-in code of the last 24 hours
      tags:
        - Staff
      security:
        - staffKey: []
      parameters:
        - schema:
            type: string
            pattern: ^\d{6}$
          required: true
          name: code
          in: path
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/StaffAppointment"
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
  /staff/clients/{id}/appointments:
    get:
      operationId: listClientAppointments
      summary: List a client's appointments, most recently booked first
      tags:
        - Staff
      security:
        - staffKey: []
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
        - schema:
            type: string
            pattern: ^\d{1,15}$
          required: false
          name: cursor
          in: query
        - schema:
            type: integer
            minimum: 1
            maximum: 100
            default: 30
          required: false
          name: limit
          in: query
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/StaffAppointment"
                  nextCursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - nextCursor
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
    post:
      operationId: bookClientAppointment
      summary: Book a slot for a client
      tags:
        - Staff
      security:
        - staffKey: []
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                slotId:
                  type: string
                  format: uuid
                service:
                  type: string
                  enum:
                    - installation
                    - repair
                    - removal
                  default: installation
                  description: Repair and removal need an installed or suspended client.
              required:
                - slotId
      responses:
        "201":
          description: Created
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/StaffAppointment"
        "403":
          description: STATE_NOT_ALLOWED
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
        "409":
          description: SLOT_FULL, SLOT_UNAVAILABLE, SERVICE_NOT_OFFERED, APPOINTMENT_EXISTS
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
  /staff/appointments/{id}/cancel:
    post:
      operationId: cancelClientAppointment
      summary: Cancel an appointment, even after changeDeadlineAt
      tags:
        - Staff
      security:
        - staffKey: []
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/StaffAppointment"
        "409":
          description: APPOINTMENT_STATUS_CONFLICT
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
  /staff/appointments/{id}/complete:
    post:
      operationId: completeAppointment
      summary: Mark an appointment completed
      description: It changes no device. To activate one, use complete-installation.
      tags:
        - Staff
      security:
        - staffKey: []
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/StaffAppointment"
        "409":
          description: APPOINTMENT_STATUS_CONFLICT
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
  /staff/appointments/{id}/no-show:
    post:
      operationId: recordNoShow
      summary: Mark an appointment that has started as a no-show
      tags:
        - Staff
      security:
        - staffKey: []
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/StaffAppointment"
        "409":
          description: APPOINTMENT_STATUS_CONFLICT, APPOINTMENT_NOT_STARTED
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
  /webhooks/kannel:
    get:
      operationId: receiveSmsReply
      summary: Receive a reply to a text, such as STOP or START
      description: The get-url of Kannel's default sms-service.
      tags:
        - Public
      security: []
      parameters:
        - schema:
            type: string
            minLength: 1
            maxLength: 500
            description: KANNEL_CALLBACK_SECRET
          required: true
          description: KANNEL_CALLBACK_SECRET
          name: secret
          in: query
        - schema:
            type: string
            pattern: ^\+?\d{7,15}$
          required: true
          name: from
          in: query
        - schema:
            type: string
            minLength: 0
            maxLength: 2000
          required: true
          name: text
          in: query
      responses:
        "200":
          description: OK
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
  /staff/appointments/{id}/complete-installation:
    post:
      operationId: completeInstallation
      summary: Complete an installation appointment
      description: "In one transaction: completes the appointment, activates the
        device, moves an enrolled_pending client to installed and starts
        billing. Safe to repeat."
      tags:
        - Staff
      security:
        - staffKey: []
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                vehicleId:
                  type: string
                  format: uuid
                serial:
                  type: string
                  minLength: 1
                  maxLength: 40
              required:
                - vehicleId
                - serial
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Installation"
        "403":
          description: STATE_NOT_ALLOWED
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
        "409":
          description: VEHICLE_HAS_DEVICE, SERIAL_IN_USE, NOT_AN_INSTALLATION,
            APPOINTMENT_STATUS_CONFLICT
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
  /training-videos:
    get:
      operationId: listTrainingVideos
      summary: List the training videos in order, with the client's progress
      tags:
        - Client
      security:
        - clientSession: []
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/TrainingVideo"
                  nextCursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - nextCursor
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
  /training-videos/{id}/progress:
    put:
      operationId: saveVideoProgress
      summary: Record the furthest point reached by playing
      description: Progress never decreases, and a video is completed from 90% of its
        duration.
      tags:
        - Client
      security:
        - clientSession: []
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                watchedSec:
                  type: integer
                  minimum: 0
                  maximum: 14400
              required:
                - watchedSec
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/VideoProgress"
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
  /training-videos/{id}/media:
    get:
      operationId: getVideoMedia
      summary: Stream a training video's file
      description: A `Range` header with one byte range gets a 206 reply.
      tags:
        - Public
      security: []
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      responses:
        "200":
          description: OK
          content:
            video/mp4:
              schema:
                type: string
                format: binary
        "416":
          description: RANGE_NOT_SATISFIABLE
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
  /staff/training-videos:
    get:
      operationId: listAllTrainingVideos
      summary: List the training videos in order
      tags:
        - Staff
      security:
        - staffKey: []
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/StaffTrainingVideo"
                  nextCursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - nextCursor
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
    post:
      operationId: uploadTrainingVideo
      summary: Upload a training video, which is ordered last
      description: Send an MP4 of at most 250 MB. Encode it as H.264 with its index at
        the start.
      tags:
        - Staff
      security:
        - staffKey: []
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              properties:
                title:
                  type: string
                  minLength: 1
                  maxLength: 80
                topic:
                  type: string
                  enum:
                    - general
                    - installation
                    - driving
                    - unlock
                    - payments
                  default: general
                  description: Selects the video's icon in the app.
                summary:
                  type: string
                  minLength: 0
                  maxLength: 2000
                  default: ""
                  description: The key points, one on each line. The app shows them as a text
                    alternative.
                durationSec:
                  type: integer
                  minimum: 1
                  maximum: 14400
                required:
                  type: string
                file:
                  type: string
                  format: binary
              required:
                - title
                - durationSec
                - required
                - file
      responses:
        "201":
          description: Created
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/StaffTrainingVideo"
        "409":
          description: TOO_MANY_VIDEOS
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
        "413":
          description: FILE_TOO_LARGE
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
        "422":
          description: FILE_EMPTY, TOO_MANY_FILES, VIDEO_TYPE_UNSUPPORTED
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
  /staff/training-videos/order:
    put:
      operationId: reorderTrainingVideos
      summary: Set the order of the training videos
      tags:
        - Staff
      security:
        - staffKey: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                videoIds:
                  type: array
                  items:
                    type: string
                    format: uuid
                  maxItems: 100
              required:
                - videoIds
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/StaffTrainingVideo"
                  nextCursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - nextCursor
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
  /staff/training-videos/{id}:
    patch:
      operationId: updateTrainingVideo
      summary: Change a training video's details
      tags:
        - Staff
      security:
        - staffKey: []
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                title:
                  type: string
                  minLength: 1
                  maxLength: 80
                topic:
                  type: string
                  enum:
                    - general
                    - installation
                    - driving
                    - unlock
                    - payments
                  description: Selects the video's icon in the app.
                summary:
                  type: string
                  minLength: 0
                  maxLength: 2000
                  description: The key points, one on each line. The app shows them as a text
                    alternative.
                durationSec:
                  type: integer
                  minimum: 1
                  maximum: 14400
                required:
                  type: boolean
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/StaffTrainingVideo"
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
    delete:
      operationId: deleteTrainingVideo
      summary: Delete a training video, with its file and every client's progress
      tags:
        - Staff
      security:
        - staffKey: []
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      responses:
        "204":
          description: No Content
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
  /notifications:
    get:
      operationId: listNotifications
      summary: List the inbox, newest first
      tags:
        - Client
      security:
        - clientSession: []
      parameters:
        - schema:
            type: string
            pattern: ^\d{1,15}$
          required: false
          name: cursor
          in: query
        - schema:
            type: integer
            minimum: 1
            maximum: 100
            default: 30
          required: false
          name: limit
          in: query
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/NotificationPage"
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
  /notifications/{id}:
    get:
      operationId: getNotification
      summary: Get a notification without marking it as read
      tags:
        - Client
      security:
        - clientSession: []
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Notification"
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
  /notifications/{id}/read:
    post:
      operationId: markNotificationRead
      summary: Mark a notification as read
      tags:
        - Client
      security:
        - clientSession: []
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Notification"
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
  /notifications/read-all:
    post:
      operationId: markAllNotificationsRead
      summary: Mark every notification as read
      tags:
        - Client
      security:
        - clientSession: []
      responses:
        "204":
          description: No Content
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
  /staff/clients/{id}/notifications:
    post:
      operationId: sendAccountNotice
      summary: Send an account notice to one client
      description: It is delivered whatever the client's preferences are.
      tags:
        - Staff
      security:
        - staffKey: []
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                title:
                  type: string
                  minLength: 1
                  maxLength: 100
                  description: 'Also the push text and the email subject: no amount, unlock code
                    or "court".'
                body:
                  type: string
                  minLength: 1
                  maxLength: 5000
                  description: Plain text.
                isEmailed:
                  type: boolean
                  default: true
              required:
                - title
                - body
      responses:
        "201":
          description: Created
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Notification"
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
  /push-token:
    put:
      operationId: savePushToken
      summary: Register this phone's native push token
      description: The registration ends with the session, or when another session
        sends the token.
      tags:
        - Client
      security:
        - clientSession: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PushToken"
      responses:
        "204":
          description: No Content
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
  /staff/news:
    post:
      operationId: publishNews
      summary: Send news to every client who has its category on
      description: The worker delivers it by inbox, email and push. Repeating a
        request with the same Idempotency-Key returns the first news item.
      tags:
        - Staff
      security:
        - staffKey: []
      parameters:
        - schema:
            type: string
            pattern: ^[\w-]{8,64}$
          required: true
          name: idempotency-key
          in: header
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                title:
                  type: string
                  minLength: 1
                  maxLength: 100
                  description: 'Also the push text and the email subject: no amount, unlock code
                    or "court".'
                body:
                  type: string
                  minLength: 1
                  maxLength: 5000
                  description: Plain text.
                category:
                  type: string
                  enum:
                    - newsletters
                    - promotions
                    - updates
              required:
                - title
                - body
                - category
      responses:
        "201":
          description: Created
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/News"
        "409":
          description: IDEMPOTENCY_KEY_REUSED
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
    get:
      operationId: listNews
      summary: List news with its delivery progress, newest first
      tags:
        - Staff
      security:
        - staffKey: []
      parameters:
        - schema:
            type: string
            pattern: ^\d{1,15}$
          required: false
          name: cursor
          in: query
        - schema:
            type: integer
            minimum: 1
            maximum: 100
            default: 30
          required: false
          name: limit
          in: query
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/News"
                  nextCursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - nextCursor
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
  /preferences:
    get:
      operationId: getPreferences
      summary: Get the news categories that the client receives
      tags:
        - Client
      security:
        - clientSession: []
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Preferences"
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
    put:
      operationId: savePreferences
      summary: Turn news categories on or off
      description: An omitted category keeps its value. Account notices cannot be
        turned off.
      tags:
        - Client
      security:
        - clientSession: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PreferenceChoices"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Preferences"
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
  /unsubscribe/{token}:
    get:
      operationId: getUnsubscribePage
      summary: Show the unsubscribe confirmation page
      description: It changes nothing, because mail scanners open links. An invalid
        token is a 404.
      tags:
        - Public
      security: []
      parameters:
        - schema:
            type: string
            minLength: 1
            maxLength: 200
          required: true
          name: token
          in: path
      responses:
        "200":
          description: OK
          content:
            text/html:
              schema:
                type: string
                format: binary
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
    post:
      operationId: unsubscribeFromNews
      summary: Turn off a news category in one click (RFC 8058)
      description: The request body is ignored. An invalid token is a 404.
      tags:
        - Public
      security: []
      parameters:
        - schema:
            type: string
            minLength: 1
            maxLength: 200
          required: true
          name: token
          in: path
      responses:
        "200":
          description: OK
          content:
            text/html:
              schema:
                type: string
                format: binary
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
  /notes:
    get:
      operationId: listNotes
      summary: List the account's client and staff notes, newest first
      tags:
        - Client
      security:
        - clientSession: []
      parameters:
        - schema:
            type: string
            pattern: ^\d{1,15}$
          required: false
          name: cursor
          in: query
        - schema:
            type: integer
            minimum: 1
            maximum: 100
            default: 30
          required: false
          name: limit
          in: query
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/NotePage"
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
    post:
      operationId: addNote
      summary: Add a note
      description: Repeating the newest note while it is editable returns that note.
      tags:
        - Client
      security:
        - clientSession: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                body:
                  type: string
                  minLength: 1
                  maxLength: 1000
                  description: Plain text. Its length is counted in Unicode code points, after
                    trimming.
              required:
                - body
      responses:
        "201":
          description: Created
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Note"
        "403":
          description: STATE_NOT_ALLOWED, unless the client is prospect, enrolled_pending,
            installed, suspended
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
  /notes/{id}:
    patch:
      operationId: editNote
      summary: Edit one of the client's own notes within 24 hours of its creation
      tags:
        - Client
      security:
        - clientSession: []
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                body:
                  type: string
                  minLength: 1
                  maxLength: 1000
                  description: Plain text. Its length is counted in Unicode code points, after
                    trimming.
              required:
                - body
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Note"
        "403":
          description: STATE_NOT_ALLOWED, unless the client is prospect, enrolled_pending,
            installed, suspended
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
        "409":
          description: NOTE_EDIT_CLOSED, NOTE_WRITTEN_BY_STAFF
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
    delete:
      operationId: deleteNote
      summary: Delete one of the client's own notes within 24 hours of its creation
      tags:
        - Client
      security:
        - clientSession: []
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      responses:
        "204":
          description: No Content
        "403":
          description: STATE_NOT_ALLOWED, unless the client is prospect, enrolled_pending,
            installed, suspended
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
        "409":
          description: NOTE_EDIT_CLOSED, NOTE_WRITTEN_BY_STAFF
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
  /staff/notes:
    get:
      operationId: listClientAuthoredNotes
      summary: List the notes that clients wrote, newest first
      description: A note can be edited or deleted until its editDeadlineAt, and is
        final after it.
      tags:
        - Staff
      security:
        - staffKey: []
      parameters:
        - schema:
            type: string
            pattern: ^\d{1,15}$
          required: false
          name: cursor
          in: query
        - schema:
            type: integer
            minimum: 1
            maximum: 100
            default: 30
          required: false
          name: limit
          in: query
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/NoteWithClient"
                  nextCursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - nextCursor
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
  /staff/clients/{id}/notes:
    get:
      operationId: listAccountNotes
      summary: List one account's client and staff notes, newest first
      tags:
        - Staff
      security:
        - staffKey: []
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
        - schema:
            type: string
            pattern: ^\d{1,15}$
          required: false
          name: cursor
          in: query
        - schema:
            type: integer
            minimum: 1
            maximum: 100
            default: 30
          required: false
          name: limit
          in: query
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/NotePage"
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
    post:
      operationId: addStaffNote
      summary: Add a staff note to an account
      description: The client can read it, and receives it in the inbox and by email.
      tags:
        - Staff
      security:
        - staffKey: []
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                body:
                  type: string
                  minLength: 1
                  maxLength: 1000
                  description: Plain text. Its length is counted in Unicode code points, after
                    trimming.
              required:
                - body
      responses:
        "201":
          description: Created
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Note"
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
  /me:
    get:
      operationId: getProfile
      summary: Read the client's profile
      tags:
        - Client
      security:
        - clientSession: []
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Client"
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
    patch:
      operationId: updateProfile
      summary: Update the phone number and address
      description: "Name, date of birth and licence number are refused: a prospect
        changes them in the enrolment draft, and after submission only staff
        do."
      tags:
        - Client
      security:
        - clientSession: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                phone:
                  type: string
                addressLine:
                  type: string
                  minLength: 1
                  maxLength: 120
                city:
                  type: string
                  minLength: 1
                  maxLength: 60
                region:
                  type: string
                  minLength: 1
                  maxLength: 60
                postalCode:
                  type: string
                  minLength: 1
                  maxLength: 12
              additionalProperties: false
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Client"
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
  /me/email-change:
    post:
      operationId: startEmailChange
      summary: Email a one-time code to a new address
      tags:
        - Client
      security:
        - clientSession: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                email:
                  type: string
                  maxLength: 254
                  format: email
              required:
                - email
      responses:
        "204":
          description: No Content
        "422":
          description: EMAIL_UNCHANGED
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
        "429":
          description: RATE_LIMITED
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
        "503":
          description: EMAIL_NOT_SENT
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
  /me/email-change/verify:
    post:
      operationId: completeEmailChange
      summary: Change the email address and revoke the other sessions
      tags:
        - Client
      security:
        - clientSession: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                email:
                  type: string
                  maxLength: 254
                  format: email
                code:
                  type: string
                  pattern: ^\d{6}$
                  description: Spaces and hyphens are ignored.
              required:
                - email
                - code
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Client"
        "409":
          description: EMAIL_IN_USE
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
        "422":
          description: CODE_INCORRECT, CODE_EXPIRED
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
        "429":
          description: RATE_LIMITED
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
  /staff/clients/{id}:
    patch:
      operationId: correctClientDetails
      summary: Correct a client's details
      description: A new email revokes every session, and is reported to the previous
        address.
      tags:
        - Staff
      security:
        - staffKey: []
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                firstName:
                  type: string
                  minLength: 1
                  maxLength: 60
                lastName:
                  type: string
                  minLength: 1
                  maxLength: 60
                dob:
                  type: string
                  format: date
                phone:
                  type: string
                addressLine:
                  type: string
                  minLength: 1
                  maxLength: 120
                city:
                  type: string
                  minLength: 1
                  maxLength: 60
                region:
                  type: string
                  minLength: 1
                  maxLength: 60
                postalCode:
                  type: string
                  minLength: 1
                  maxLength: 12
                licenceNumber:
                  type: string
                  minLength: 1
                  maxLength: 30
                email:
                  type: string
                  maxLength: 254
                  format: email
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Client"
        "409":
          description: EMAIL_IN_USE, CLIENT_ERASED
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
    get:
      operationId: getClientDetails
      summary: Get a client with account, autopay, cards, vehicles, devices and term
      description: Lists that grow, such as the ledger, have their own routes under
        this path.
      tags:
        - Staff
      security:
        - staffKey: []
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ClientDetails"
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
  /me/deletion-request:
    get:
      operationId: getAccountDeletion
      summary: Read the status of the deletion request
      tags:
        - Client
      security:
        - clientSession: []
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AccountDeletion"
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
    post:
      operationId: requestAccountDeletion
      summary: Request deletion of the account
      description: A prospect is deleted at once, and the status is `completed`.
      tags:
        - Client
      security:
        - clientSession: []
      responses:
        "201":
          description: Created
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AccountDeletion"
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
    delete:
      operationId: cancelAccountDeletion
      summary: Cancel a pending deletion request
      tags:
        - Client
      security:
        - clientSession: []
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AccountDeletion"
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
  /account-deletion:
    get:
      operationId: getDeletionInstructions
      summary: Read the account deletion instructions
      tags:
        - Public
      security: []
      responses:
        "200":
          description: OK
          content:
            text/html:
              schema:
                type: string
                format: binary
        "503":
          description: PROGRAM_NOT_CONFIGURED
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
  /staff/clients/{id}/deletion-request:
    post:
      operationId: requestClientDeletion
      summary: Request deletion for a client who asked by phone or email
      description: A prospect is deleted at once.
      tags:
        - Staff
      security:
        - staffKey: []
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      responses:
        "201":
          description: Created
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AccountDeletion"
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
  /staff/deletion-requests:
    get:
      operationId: listDeletionRequests
      summary: List deletion requests, oldest first
      tags:
        - Staff
      security:
        - staffKey: []
      parameters:
        - schema:
            type: string
            pattern: ^\d{1,15}$
          required: false
          name: cursor
          in: query
        - schema:
            type: integer
            minimum: 1
            maximum: 100
            default: 30
          required: false
          name: limit
          in: query
        - schema:
            type: string
            enum:
              - pending
              - completed
            default: pending
          required: false
          name: status
          in: query
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/DeletionRequest"
                  nextCursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - nextCursor
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
  /staff/deletion-requests/{id}/complete:
    post:
      operationId: completeDeletionRequest
      summary: Close the account and erase all but the records that the program must
        keep
      tags:
        - Staff
      security:
        - staffKey: []
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/DeletionRequest"
        "409":
          description: DEVICE_NOT_REMOVED, PAYMENT_PENDING, BALANCE_NOT_SETTLED
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
  /vehicles:
    get:
      operationId: listVehicles
      summary: List the client's vehicles, each with its newest device
      tags:
        - Client
      security:
        - clientSession: []
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/VehicleWithDevice"
                  nextCursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - nextCursor
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
    post:
      operationId: addVehicle
      summary: Add a vehicle that needs a device
      tags:
        - Client
      security:
        - clientSession: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/VehicleInput"
      responses:
        "201":
          description: Created
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/VehicleWithDevice"
        "403":
          description: STATE_NOT_ALLOWED, unless the client is enrolled_pending,
            installed, suspended
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
        "409":
          description: VEHICLE_LIMIT_REACHED, VEHICLE_EXISTS
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
  /staff/vehicles/awaiting-device:
    get:
      operationId: listVehiclesAwaitingDevice
      summary: List the vehicles of open accounts that never had a device installed,
        newest first
      tags:
        - Staff
      security:
        - staffKey: []
      parameters:
        - schema:
            type: string
            pattern: ^\d{1,15}$
          required: false
          name: cursor
          in: query
        - schema:
            type: integer
            minimum: 1
            maximum: 100
            default: 30
          required: false
          name: limit
          in: query
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/VehicleAwaitingDevice"
                  nextCursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - nextCursor
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
  /staff/clients/{id}/vehicles/{vehicleId}:
    put:
      operationId: correctVehicle
      summary: Correct a vehicle's details
      tags:
        - Staff
      security:
        - staffKey: []
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
        - schema:
            type: string
            format: uuid
          required: true
          name: vehicleId
          in: path
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/VehicleInput"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Vehicle"
        "409":
          description: VEHICLE_EXISTS
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
    delete:
      operationId: deleteVehicle
      summary: Delete a vehicle that never had a device
      tags:
        - Staff
      security:
        - staffKey: []
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
        - schema:
            type: string
            format: uuid
          required: true
          name: vehicleId
          in: path
      responses:
        "204":
          description: No Content
        "409":
          description: VEHICLE_HAS_DEVICE
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
  /devices:
    get:
      operationId: listDevices
      summary: List the client's devices in every status, oldest first
      tags:
        - Client
      security:
        - clientSession: []
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/Device"
                  nextCursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - nextCursor
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
  /staff/clients/{id}/devices:
    post:
      operationId: addDevice
      summary: Assign a pending device to a client's vehicle
      description: If the vehicle already has a pending device, its serial is replaced.
      tags:
        - Staff
      security:
        - staffKey: []
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                vehicleId:
                  type: string
                  format: uuid
                serial:
                  type: string
                  minLength: 1
                  maxLength: 40
              required:
                - vehicleId
                - serial
      responses:
        "201":
          description: Created
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Device"
        "403":
          description: STATE_NOT_ALLOWED
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
        "409":
          description: VEHICLE_HAS_DEVICE, SERIAL_IN_USE
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
  /staff/clients/{id}/devices/{deviceId}/activate:
    post:
      operationId: activateDevice
      summary: Record the installation of a pending device
      description: The first installation makes the client `installed` and starts billing.
      tags:
        - Staff
      security:
        - staffKey: []
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
        - schema:
            type: string
            format: uuid
          required: true
          name: deviceId
          in: path
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Device"
        "403":
          description: STATE_NOT_ALLOWED
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
        "409":
          description: DEVICE_REMOVED
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
  /staff/clients/{id}/devices/{deviceId}/remove:
    post:
      operationId: removeDevice
      summary: Record the removal of a device
      description: Its monthly fee and unlock code sales stop. The client's state does
        not change.
      tags:
        - Staff
      security:
        - staffKey: []
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
        - schema:
            type: string
            format: uuid
          required: true
          name: deviceId
          in: path
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Device"
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
  /program-term:
    get:
      operationId: getProgramTerm
      summary: Get the client's term with its progress, costs and changes
      tags:
        - Client
      security:
        - clientSession: []
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ProgramTerm"
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
  /staff/clients/{id}/program-term:
    put:
      operationId: setProgramTerm
      summary: Set or change a client's term
      description: Each change is kept, and is sent to the client at once. Repeating
        the current dates has no effect.
      tags:
        - Staff
      security:
        - staffKey: []
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                startDate:
                  type: string
                  format: date
                endDate:
                  type:
                    - string
                    - "null"
                  format: date
                  description: The last day of the term. Null for an indefinite term.
                reason:
                  type: string
                  minLength: 1
                  maxLength: 300
                  description: Shown to the client.
              required:
                - startDate
                - endDate
                - reason
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ProgramTerm"
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
  /account-records:
    post:
      operationId: createAccountRecord
      summary: Create a verifiable PDF of the account
      tags:
        - Client
      security:
        - clientSession: []
      responses:
        "201":
          description: Created
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AccountRecord"
        "403":
          description: STATE_NOT_ALLOWED, unless the client is enrolled_pending,
            installed, suspended, closed
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
        "429":
          description: RATE_LIMITED
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
  /account-records/{id}/file:
    get:
      operationId: getAccountRecordFile
      summary: Download an account record
      tags:
        - Client
      security:
        - clientSession: []
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      responses:
        "200":
          description: OK
          content:
            application/pdf:
              schema:
                type: string
                format: binary
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
  /verify/{token}:
    get:
      operationId: verifyAccountRecord
      summary: Get the original of an account record, by the link that is printed on it
      description: An unknown or expired token gets an HTML page with status 404.
      tags:
        - Public
      security: []
      parameters:
        - schema:
            type: string
            maxLength: 200
          required: true
          name: token
          in: path
      responses:
        "200":
          description: OK
          content:
            application/pdf:
              schema:
                type: string
                format: binary
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
  /staff/clients:
    get:
      operationId: searchClients
      summary: List, search and filter clients, newest first
      tags:
        - Staff
      security:
        - staffKey: []
      parameters:
        - schema:
            type: string
            pattern: ^\d{1,15}$
          required: false
          name: cursor
          in: query
        - schema:
            type: integer
            minimum: 1
            maximum: 100
            default: 30
          required: false
          name: limit
          in: query
        - schema:
            type: string
            minLength: 2
            maxLength: 254
            description: Words that each start a name, email, phone or licence number; or a
              whole plate, VIN or device serial. Case, accents and punctuation
              are ignored. A word of 1 or 2 characters must match in full.
          required: false
          description: Words that each start a name, email, phone or licence number; or a
            whole plate, VIN or device serial. Case, accents and punctuation are
            ignored. A word of 1 or 2 characters must match in full.
          name: search
          in: query
        - schema:
            $ref: "#/components/schemas/ClientState"
          required: false
          name: state
          in: query
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/Client"
                  nextCursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - nextCursor
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
  /staff/clients/import:
    post:
      operationId: importClient
      summary: Import a client who already has a device
      description: "Repeating an identical request returns the same client. A prospect
        with this email becomes the imported client: the draft is deleted and a
        booked installation is cancelled."
      tags:
        - Staff
      security:
        - staffKey: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ClientImport"
      responses:
        "201":
          description: Created
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ClientDetails"
        "409":
          description: CLIENT_EXISTS, SERIAL_IN_USE
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
        "503":
          description: PROGRAM_NOT_CONFIGURED
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
  /staff/clients/{id}/state:
    put:
      operationId: changeClientState
      summary: Suspend, reinstate, close or reopen an account
      description: The client is notified. Closing requires that no device is active,
        turns autopay off and cancels an appointment that has neither started
        nor been checked in. Reopening returns to `enrolled_pending`.
      tags:
        - Staff
      security:
        - staffKey: []
      parameters:
        - schema:
            type: string
            format: uuid
          required: true
          name: id
          in: path
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                state:
                  $ref: "#/components/schemas/ClientState"
                reason:
                  type: string
                  minLength: 1
                  maxLength: 300
                  description: Shown to the client.
              required:
                - state
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ClientDetails"
        "409":
          description: STATE_TRANSITION_NOT_ALLOWED, DEVICE_STILL_ACTIVE, CLIENT_ERASED
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
  /staff/audit-records:
    get:
      operationId: listAuditRecords
      summary: List staff writes, newest first
      tags:
        - Staff
      security:
        - staffKey: []
      parameters:
        - schema:
            type: string
            pattern: ^\d{1,15}$
          required: false
          name: cursor
          in: query
        - schema:
            type: integer
            minimum: 1
            maximum: 100
            default: 30
          required: false
          name: limit
          in: query
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/AuditRecord"
                  nextCursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - nextCursor
        default:
          description: A common error
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
webhooks: {}
