"""A stateful Hyperswitch for a StubServer, with switches for each way that a call can fail."""

import threading

from common.tests.stub_server import StubResponse

CANCELLABLE_STATUSES = {
    "requires_customer_action",
    "requires_payment_method",
    "requires_confirmation",
    "requires_capture",
}
WAIT_TIMEOUT_S = 30


def build_error_response(status, code):
    body = {"error": {"type": "invalid_request", "message": "Refused", "code": code}}
    return StubResponse(body, status)


class FakeHyperswitch:
    def __init__(self):
        self.charges = {}
        self.refunds = {}
        # Fields that replace those of each new charge.
        self.charge_overrides = {}
        self.refund_status = "succeeded"
        # Replaces the response to a request that is still carried out.
        self.response_override = None
        # While set, every request is answered with 503 and not carried out.
        self.is_down = False
        self.charge_created = threading.Event()
        self._lock = threading.Lock()

    def __call__(self, request):
        if self.is_down:
            return StubResponse(b"Service Unavailable", 503)
        with self._lock:
            response_override = self.response_override
            response = self._route_request(request)
        return response_override or response

    def finish_charges(self, status):
        """Give every processing charge its final `status`."""
        assert self.charge_created.wait(WAIT_TIMEOUT_S)
        for charge in self.charges.values():
            if charge["status"] == "processing":
                charge["status"] = status

    def list_kept_charge_ids(self):
        """Return the charges whose money was taken and not returned."""
        refunded_ids = {
            refund["payment_id"]
            for refund in self.refunds.values()
            if refund["status"] == "succeeded"
        }
        return [
            charge_id
            for charge_id, charge in self.charges.items()
            if charge["status"] == "succeeded" and charge_id not in refunded_ids
        ]

    def _route_request(self, request):
        match request.method, request.path.strip("/").split("/"):
            case "POST", ["payments"]:
                return self._create_charge(request.json)
            case "GET", ["payments", charge_id] if charge_id in self.charges:
                return StubResponse(dict(self.charges[charge_id]))
            case "POST", ["payments", charge_id, "cancel"] if charge_id in self.charges:
                return self._cancel_charge(self.charges[charge_id])
            case "POST", ["refunds"]:
                return self._create_refund(request.json)
            case "GET", ["refunds", refund_id] if refund_id in self.refunds:
                return StubResponse(dict(self.refunds[refund_id]))
        return build_error_response(404, "HE_02")

    def _create_charge(self, body):
        charge_id = body["payment_id"]
        if charge_id in self.charges:
            return build_error_response(400, "HE_01")
        self.charges[charge_id] = {
            "payment_id": charge_id,
            "status": "succeeded",
            "amount": body["amount"],
            "currency": body["currency"],
            "connector_transaction_id": f"processor-{len(self.charges)}",
            **self.charge_overrides,
        }
        self.charge_created.set()
        return StubResponse(dict(self.charges[charge_id]))

    def _cancel_charge(self, charge):
        if charge["status"] not in CANCELLABLE_STATUSES:
            return build_error_response(400, "IR_16")
        charge["status"] = "cancelled"
        return StubResponse(dict(charge))

    def _create_refund(self, body):
        charge = self.charges[body["payment_id"]]
        if charge["status"] != "succeeded":
            return build_error_response(400, "IR_14")
        if any(
            refund["payment_id"] == body["payment_id"] and refund["status"] != "failed"
            for refund in self.refunds.values()
        ):
            return build_error_response(400, "IR_13")
        if body["refund_id"] in self.refunds:
            return build_error_response(400, "HE_01")
        self.refunds[body["refund_id"]] = {
            **body,
            "amount": charge["amount"],
            "currency": charge["currency"],
            "status": self.refund_status,
        }
        return StubResponse(dict(self.refunds[body["refund_id"]]))
